import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import { isWebAddress, openInBrowser } from '@/services/webPages';
import { useAppTheme } from '@/theme';
import { CallError } from '@/types/callError';
import type { PageViewProps } from './pageViewProps';

// The library hands whatever its list rejects to other apps, so the list lets everything through to our own check.
const EVERY_ORIGIN = ['*'];

/** A page that comes with this status, such as that of an expired pay link, says best what to do. */
const GONE = 410;

/** Pages build their embedded frames from these. */
const isEmptyFrame = (url: string) => url === 'about:blank' || url === 'about:srcdoc';

/** iOS tells by its codes for App Transport Security and for certificates; Android in words that it never translates. */
const isInsecure = ({ code, description }: { code: number; description: string }) =>
  code === -1022 ||
  (code <= -1200 && code >= -1206) ||
  /^SSL error|ERR_(CLEARTEXT|SSL|CERT)/.test(description);

export function PageView({ url, title, onProgress, onShown, onFailure }: PageViewProps) {
  const { colors } = useAppTheme();
  const view = useRef<WebView>(null);
  const onCrash = () => onFailure(new CallError('refusal'));
  return (
    <WebView
      ref={view}
      aria-label={title}
      source={{ uri: url }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(next) =>
        isWebAddress(next.url) || (!next.isTopFrame && isEmptyFrame(next.url))
      }
      onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={({ nativeEvent }) =>
        onShown({
          url: nativeEvent.url,
          goBack: nativeEvent.canGoBack ? () => view.current?.goBack() : undefined,
        })
      }
      onError={({ nativeEvent }) =>
        onFailure(isInsecure(nativeEvent) ? 'insecure' : new CallError('offline'))
      }
      onHttpError={({ nativeEvent: { statusCode: status } }) => {
        if (status !== GONE) onFailure(new CallError('refusal', { status }));
      }}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      allowsBackForwardNavigationGestures
      style={{ backgroundColor: colors.background }}
    />
  );
}
