import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '@/config/backend';
import { useTexts } from '@/i18n';
import { canFrame, isWebAddress, openInBrowser } from '@/services/webPages';
import { GUTTER, SPACE, themedStyles } from '@/theme';
import { CallError } from '@/types/callError';
import { EmptyNote, FailureNote } from '../common';
import { PageView } from './PageView';
import type { PageFailure, ShownPage } from './pageViewProps';

/** Both platforms report about this much before the server has answered. */
const WAITING = 0.15;
/** A page that fails is also reported as loaded, on Android just before its error. */
const SETTLING_MS = 100;

type WebFrameProps = PropsWithChildren<{
  url: string;
  title: string;
  /** The screen's own words for being offline. */
  offlineTitle?: string;
  /** After each page has loaded, the first included. */
  onShown?: (page: ShownPage) => void;
  onFailure?: () => void;
  /** Besides loading the page again. */
  onRetry?: () => void;
}>;

/** A web page that fills the room it is given. Its children are shown where the page cannot be, under the reason. */
export function WebFrame(props: WebFrameProps) {
  const [attempt, setAttempt] = useState(0);
  function retry() {
    props.onRetry?.();
    setAttempt(attempt + 1);
  }
  if (!canFrame(props.url)) return <Unframed {...props} />;
  // A retry mounts a new view, because reload() can leave a failed one blank.
  return <Attempt {...props} key={`${attempt} ${props.url}`} onRetry={retry} />;
}

function Attempt({
  url,
  title,
  offlineTitle,
  onShown,
  onFailure,
  onRetry,
  children,
}: WebFrameProps & { onRetry: () => void }) {
  const { t } = useTexts();
  const styles = useStyles();
  const [progress, setProgress] = useState(WAITING);
  const [failure, setFailure] = useState<PageFailure>();
  const [loaded, setLoaded] = useState<ShownPage>();

  const report = useEffectEvent(() => (failure ? onFailure?.() : loaded && onShown?.(loaded)));
  useEffect(() => {
    const timer = setTimeout(() => report(), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [loaded, failure]);

  const isWaiting = progress <= WAITING && !failure;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setFailure(new CallError('timeout')), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  if (failure) {
    return (
      <InPlaceOfPage>
        {failure === 'insecure' ? (
          <EmptyNote
            icon="lock-open-outline"
            title={t('common.page.insecure')}
            action={{ label: t('common.page.openInBrowser'), onPress: () => openInBrowser(url) }}
          />
        ) : (
          <FailureNote error={failure} offlineTitle={offlineTitle} onRetry={onRetry} />
        )}
        {children}
      </InPlaceOfPage>
    );
  }
  const percent = Math.round(Math.max(progress, WAITING) * 100);
  return (
    <View style={styles.frame}>
      <PageView
        url={url}
        title={title}
        onProgress={setProgress}
        onShown={(page) => {
          setProgress(1);
          setLoaded(page);
        }}
        onFailure={setFailure}
      />
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

function Unframed({ url, children }: WebFrameProps) {
  const { t } = useTexts();
  return (
    <InPlaceOfPage>
      {isWebAddress(url) ? (
        <EmptyNote
          icon="open-outline"
          title={t('common.page.opensElsewhere')}
          action={{ label: t('common.page.openInTab'), onPress: () => openInBrowser(url) }}
        />
      ) : (
        <EmptyNote icon="alert-circle-outline" tone="error" title={t('common.page.badAddress')} />
      )}
      {children}
    </InPlaceOfPage>
  );
}

function InPlaceOfPage({ children }: PropsWithChildren) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={useStyles().content}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACE.page },
  track: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.fill },
  bar: { height: 3, backgroundColor: colors.brand },
}));
