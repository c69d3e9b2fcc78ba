import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { BACKEND_ORIGIN } from '@/config/backend';
import { device } from '../support/device';

const REFUSALS = Platform.select({
  ios: {
    offline: { code: -1009, description: 'インターネット接続がオフラインのようです。' },
    cleartext: { code: -1022, description: 'App Transport Security' },
    certificate: { code: -1202, description: 'このサーバの証明書は無効です。' },
  },
  android: {
    offline: { code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' },
    cleartext: { code: -1, description: 'net::ERR_CLEARTEXT_NOT_PERMITTED' },
    certificate: { code: 1, description: 'SSL error: The certificate has expired' },
  },
});

/** The stand-in's pages are really fetched. No other host is asked: it answers 200 while the device is online. */
async function statusOf(url: string): Promise<number> {
  if (url.startsWith(`${BACKEND_ORIGIN}/`)) return (await fetch(url)).status;
  if (!device.isOnline) throw new TypeError('Network request failed');
  if (url.startsWith('http:')) throw REFUSALS.cleartext;
  if (url.includes('//expired.')) throw REFUSALS.certificate;
  return 200;
}

/** Jest puts this in the place of the native view. Find it by the test id `web-view`. */
export function WebView({ ref, ...props }) {
  const url = props.source.uri;
  useImperativeHandle(ref, () => ({
    goBack: () => props.onLoad({ nativeEvent: { url, canGoBack: false } }),
  }));

  const finish = useEffectEvent((statusCode?: number, refusal?: object) => {
    const event = { nativeEvent: { url, statusCode, canGoBack: false, ...refusal } };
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
      (error) => finish(undefined, error.description ? error : REFUSALS.offline),
    );
  }, [url]);

  return <View testID="web-view" {...props} />;
}
