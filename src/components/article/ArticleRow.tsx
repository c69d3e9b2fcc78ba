import type { Article } from '@domain/schemas/feed';
import { openScreen } from '@/services/navigation';
import { Inline, ListingRow } from '../common';
import { ArticleByline, ArticleCover, ArticleMarks, Excerpt } from './ArticleParts';

export function ArticleRow({ article }: { article: Article }) {
  return (
    <ListingRow
      onPress={() => openScreen('Article', { id: article.id })}
      leading={<ArticleCover article={article} shape="thumb" />}
      title={article.title}
    >
      <Excerpt text={article.summary} />
      <Inline gap="xs" wrap>
        <ArticleMarks article={article} />
        <ArticleByline article={article} />
      </Inline>
    </ListingRow>
  );
}
