import type { Article } from '@domain/schemas/feed';
import { openScreen } from '@/services/navigation';
import { RailCard } from '../common';
import { ArticleByline, ArticleCover, ArticleMarks, Excerpt } from './ArticleParts';

export function ArticleRailCard({ article }: { article: Article }) {
  return (
    <RailCard
      onPress={() => openScreen('Article', { id: article.id })}
      cover={<ArticleCover article={article} shape="card" />}
      title={article.title}
      tags={<ArticleMarks article={article} />}
    >
      <Excerpt text={article.summary} />
      <ArticleByline article={article} />
    </RailCard>
  );
}
