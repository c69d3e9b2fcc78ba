import { Platform, Share } from 'react-native';

/** `copied` is for the caller to announce: it happens in a browser that has no share sheet. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  // Android's sheet takes only a message.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
  return 'offered';
}
