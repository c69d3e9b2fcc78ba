import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { BACKEND_ORIGIN } from '@/config/backend';
import { device } from '../support/device';

/** The stand-in's pages are really fetched. No other host is asked: it answers 200 while the device is online. */
async function statusOf(url: string): Promise<number> {
  if (url.startsWith(`${BACKEND_ORIGIN}/`)) return (await fetch(url)).status;
  if (!device.isOnline) throw new TypeError('Network request failed');
  return 200;
}

/** Jest puts this in the place of the native view. Find it by the test id `web-view`. */
export function WebView({ ref, ...props }) {
  const url = props.source.uri;
  useImperativeHandle(ref, () => ({
    goBack: () => props.onLoad({ nativeEvent: { url, canGoBack: false } }),
  }));

  const finish = useEffectEvent((statusCode?: number) => {
    const event = { nativeEvent: { url, statusCode, canGoBack: false } };
    if (statusCode === undefined) {
      if (Platform.OS === 'android') props.onLoad(event);
      return props.onError(event);
    }
    if (statusCode >= 400) props.onHttpError(event);
    props.onLoad(event);
  });
  useEffect(() => {
    statusOf(url).then(
      (status) => finish(status),
      () => finish(),
    );
  }, [url]);

  return <View testID="web-view" {...props} />;
}
