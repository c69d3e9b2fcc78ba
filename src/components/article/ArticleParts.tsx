import type { Article } from '@domain/schemas/feed';
import { DAY_MS, epochMs, tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useIsRead } from '@/stores/readArticles';
import type { CoverMotif } from '@/theme/coverColors';
import { AppText, Cover, SampleTag, StatusTag, type CoverShape } from '../common';

const NEW_FOR_MS = 3 * DAY_MS;
const MOTIFS: CoverMotif[] = ['sash', 'city', 'fields', 'river', 'coast', 'forest', 'track', 'night'];

export function ArticleCover({ article, shape }: { article: Article; shape: CoverShape }) {
  const [topic] = article.tags;
  return (
    <Cover motifs={MOTIFS} seed={article.id} imageUrl={article.imageUrl} shape={shape}>
      {shape === 'card' && !!topic && !article.imageUrl && (
        <AppText variant="heading" color="onInk" numberOfLines={1}>
          {topic}
        </AppText>
      )}
    </Cover>
  );
}

/** Read, or else new. Put it in a wrapping `Inline`. */
export function ArticleMarks({ article }: { article: Article }) {
  const { t } = useTexts();
  const isRead = useIsRead(article.id);
  const isRecent = useClock((now) => now - epochMs(article.publishedAt) <= NEW_FOR_MS);
  return (
    <>
      {isRead && <StatusTag icon="checkmark" label={t('home.article.read')} />}
      {!isRead && isRecent && <StatusTag tone="brand" label={t('home.article.new')} />}
      {article.isSample && <SampleTag />}
    </>
  );
}

export function ArticleByline({ article }: { article: Article }) {
  const format = useFormats();
  const day = useClock((now) => format.relativeDay(tokyoDate(article.publishedAt), now));
  return (
    <AppText variant="caption" color="textSecond" numberOfLines={2}>
      {format.joined(day, article.source)}
    </AppText>
  );
}

export function Excerpt({ text, lines = 2 }: { text: string | null; lines?: number }) {
  if (!text) return null;
  return (
    <AppText variant="small" color="textSecond" numberOfLines={lines}>
      {text}
    </AppText>
  );
}
