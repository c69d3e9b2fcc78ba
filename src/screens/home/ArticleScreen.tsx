import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Article } from '@domain/schemas/feed';
import { ArticleBar, readInBrowser } from '@/components/article/ArticleBar';
import { ArticleBrief } from '@/components/article/ArticleBrief';
import { ArticleCover } from '@/components/article/ArticleParts';
import { AwaitedData, PillButton, ScreenFrame } from '@/components/common';
import { useSharing } from '@/components/web/useSharing';
import type { ShownPage } from '@/components/web/pageViewProps';
import { WebFrame } from '@/components/web/WebFrame';
import { useListingDetail } from '@/hooks/useListingDetail';
import { useTexts } from '@/i18n';
import { canFrame, inLanguage, isWebAddress } from '@/services/webPages';
import { markArticleRead } from '@/stores/readArticles';
import type { ScreenProps } from '@/types/navigation';

const NOTHING_MORE = {};

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { t } = useTexts();
  const query = useListingDetail('articles', route.params.id, NOTHING_MORE);
  const article = query.data;
  if (!article) {
    return (
      <ScreenFrame>
        <AwaitedData query={query} offlineTitle={t('home.article.offline')} />
      </ScreenFrame>
    );
  }
  const opensInTab = isWebAddress(article.url) && !canFrame(article.url);
  return opensInTab ? <ArticleElsewhere article={article} /> : <FramedArticle article={article} />;
}

function FramedArticle({ article }: { article: Article }) {
  const { t, language } = useTexts();
  const [page, setPage] = useState<ShownPage>();
  useBackButton(page?.goBack);
  return (
    <ScreenFrame scrolls={false} actionBar={<ArticleBar article={article} page={page} />}>
      <WebFrame
        url={inLanguage(article.url, language)}
        title={article.title}
        offlineTitle={t('home.article.offline')}
        onShown={(shown) => {
          setPage(shown);
          markArticleRead(article.id);
        }}
        onFailure={() => setPage(undefined)}
      >
        <ArticleBrief article={article} />
      </WebFrame>
    </ScreenFrame>
  );
}

/** Android's back button retraces the frame's pages before it leaves the screen. */
function useBackButton(goBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!goBack || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => listener.remove();
    }, [goBack]),
  );
}

/** Another site's article, in a browser. */
function ArticleElsewhere({ article }: { article: Article }) {
  const { t } = useTexts();
  const share = useSharing(article.title, article.url);
  return (
    <ScreenFrame>
      <ArticleCover article={article} shape="hero" />
      <ArticleBrief article={article}>
        <PillButton
          icon="open-outline"
          label={t('home.article.readInTab')}
          onPress={() => readInBrowser(article)}
        />
        <PillButton kind="secondary" icon="share-outline" label={t('common.share')} onPress={share} />
      </ArticleBrief>
    </ScreenFrame>
  );
}
