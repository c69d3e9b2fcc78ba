import type { PropsWithChildren } from 'react';
import type { Article } from '@domain/schemas/feed';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { AppText, ChipRow, ChoiceChip, Column, Inline, SampleTag, TitledSection } from '../common';
import { ClipButton } from '../my/ClipButton';
import { RaceRow } from '../race/RaceRow';
import { ArticleByline } from './ArticleParts';

interface ArticleBriefProps {
  article: Article;
  /** Before another screen opens: a sheet that holds the brief closes here. */
  onLeave?: () => void;
}

/** All that is known of an article without its page. Children follow the summary. */
export function ArticleBrief({ article, onLeave, children }: PropsWithChildren<ArticleBriefProps>) {
  const { t } = useTexts();
  const open: typeof openScreen = (...destination) => {
    onLeave?.();
    openScreen(...destination);
  };
  return (
    <Column gap="xxl">
      <Column>
        <AppText role="heading" aria-level={2} variant="figure">
          {article.title}
        </AppText>
        <Inline wrap>
          {article.isSample && <SampleTag />}
          <ArticleByline article={article} />
        </Inline>
        {!!article.summary && <AppText>{article.summary}</AppText>}
        {article.tags.length > 0 && (
          <ChipRow wrap>
            {article.tags.map((tag) => (
              <ChoiceChip
                key={tag}
                icon="pricetag-outline"
                label={tag}
                onPress={() => open('Articles', { tag })}
              />
            ))}
          </ChipRow>
        )}
        {children}
      </Column>
      {article.races.length > 0 && (
        <TitledSection title={t('home.article.relatedRaces')} icon="flag">
          {article.races.map((race) => (
            <RaceRow
              key={race.id}
              race={race}
              onPress={() => open('Race', { id: race.id })}
              // A guest's clip opens Sign-in, which would lie behind a sheet.
              trailing={!onLeave && <ClipButton race={race} size="small" />}
            />
          ))}
        </TitledSection>
      )}
    </Column>
  );
}
