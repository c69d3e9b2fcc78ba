import { useState } from 'react';
import type { Article } from '@domain/schemas/feed';
import { useTexts } from '@/i18n';
import { markArticleRead } from '@/stores/readArticles';
import { openInBrowser } from '@/services/webPages';
import { Grow, IconButton, Inline, PillButton, Sheet } from '../common';
import { useSharing } from '../web/useSharing';
import type { ShownPage } from '../web/pageViewProps';
import { ArticleBrief } from './ArticleBrief';

export function readInBrowser(article: Article, url = article.url): void {
  markArticleRead(article.id);
  openInBrowser(url);
}

/** Under the framed page. `page` is where the reader has got to by following its links. */
export function ArticleBar({ article, page }: { article: Article; page?: ShownPage }) {
  const { t } = useTexts();
  const [showsBrief, setShowsBrief] = useState(false);
  const share = useSharing(article.title, article.url);
  const count = article.races.length;
  const closeBrief = () => setShowsBrief(false);
  return (
    <Inline gap="xs">
      {page?.goBack && (
        <IconButton icon="arrow-undo-outline" label={t('common.page.previous')} onPress={page.goBack} />
      )}
      <Grow>
        <Inline>
          <PillButton
            kind="secondary"
            size="small"
            icon={count > 0 ? 'flag-outline' : 'information-circle-outline'}
            label={count > 0 ? t('home.article.relatedCount', { count }) : t('home.article.summary')}
            onPress={() => setShowsBrief(true)}
          />
        </Inline>
      </Grow>
      <IconButton icon="share-outline" label={t('common.share')} onPress={share} />
      <IconButton
        icon="open-outline"
        label={t('common.page.openInBrowser')}
        onPress={() => readInBrowser(article, page?.url)}
      />
      <Sheet visible={showsBrief} title={t('home.article.about')} onClose={closeBrief}>
        <ArticleBrief article={article} onLeave={closeBrief} />
      </Sheet>
    </Inline>
  );
}
