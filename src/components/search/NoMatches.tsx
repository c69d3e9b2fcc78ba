import { addDays } from '@domain/time';
import { SEARCH_KINDS } from '@domain/vocabulary';
import type { PropsWithChildren } from 'react';
import { Children } from 'react';
import { useWording } from '@/hooks/useSearch';
import type { ResultsPage } from '@/hooks/useSearchResults';
import { chipForParams, countLabel, isNarrowed, withoutFilters, type Search } from '@/utils/search/search';
import { AppText, Column, EmptyNote, LinkRow, RowGroup } from '../common';
import { RESULT_VIEWS } from './resultViews';
import type { SearchControl } from './OptionChips';

const LOOSENINGS_SHOWN = 3;

interface NoMatchesProps extends SearchControl {
  page: ResultsPage | undefined;
  /** The keyword with its conditions. */
  typed: string | undefined;
  onShow: (search: Search) => void;
}

export function NoMatches({ search, page, typed, onChange, onShow }: NoMatchesProps) {
  const wording = useWording();
  const { t } = wording;
  const note = { icon: 'search', title: t('search.noMatches') } as const;
  if (!isNarrowed(search)) return <EmptyNote {...note} message={t('search.nothingListed')} />;

  const clear = () => onChange({ ...withoutFilters(search), q: undefined });
  return (
    <Column gap="xl">
      <EmptyNote
        {...note}
        compact
        message={t('search.noMatchesAdvice')}
        action={{ label: t('search.clearFilters'), onPress: clear }}
      />
      <Suggestions title={t('search.past')}>
        {page?.past !== undefined && (
          <LinkRow
            icon="time-outline"
            label={t('search.showPast')}
            value={countLabel(search.kind, page.past, wording)}
            onPress={() => onChange({ dateTo: addDays(wording.today, -1) })}
          />
        )}
      </Suggestions>
      <Suggestions title={t('search.loosen')}>
        {page?.loosen?.slice(0, LOOSENINGS_SHOWN).map(({ params, total }) => {
          const chip = chipForParams(search, params, wording);
          return (
            chip && (
              <LinkRow
                key={params.join()}
                label={t('search.without', { name: chip.label })}
                value={countLabel(search.kind, total, wording)}
                onPress={() => onChange(chip.removal)}
              />
            )
          );
        })}
      </Suggestions>
      <Suggestions title={t('search.elsewhere')}>
        {SEARCH_KINDS.map((kind) => {
          const total = page?.elsewhere?.[kind] ?? 0;
          return (
            total > 0 && (
              <LinkRow
                key={kind}
                icon={RESULT_VIEWS[kind].icon}
                label={countLabel(kind, total, wording)}
                onPress={() => onShow({ kind, q: typed })}
              />
            )
          );
        })}
      </Suggestions>
    </Column>
  );
}

function Suggestions({ title, children }: PropsWithChildren<{ title: string }>) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Column gap="sm">
      <AppText role="heading" aria-level={2} variant="smallBold" color="textSecond">
        {title}
      </AppText>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}
