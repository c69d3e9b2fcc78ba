export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
