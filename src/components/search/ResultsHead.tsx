import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import type { SearchResults } from '@/hooks/useSearchResults';
import { linkTo } from '@/services/links';
import { deleteSavedSearch, isSameSearch, saveSearch, useKeptSearches } from '@/stores/searches';
import { SPACE, TAP_TARGET, useAppTheme } from '@/theme';
import { countLabel, isNarrowed, searchName, type Search } from '@/utils/search/search';
import { AppText, Column, IconButton, Inline, NoticeBanner, useToasts } from '../common';
import { useSharing } from '../web/useSharing';
import type { SearchControl } from './OptionChips';
import { SortButton } from './SortButton';

interface ResultsHeadProps
  extends SearchControl, Pick<SearchResults, 'firstPage' | 'isCatchingUp' | 'answered'> {
  hasSamples: boolean;
  /** The search with its typed conditions still in the keyword, which is how it is saved and shared. */
  typed: Search;
}

/** The count, with what can be done to the search as a whole and what should be known about its results. */
export const ResultsHead = memo(function ResultsHead(props: ResultsHeadProps) {
  const { firstPage, isCatchingUp, answered, hasSamples, typed: search, ...control } = props;
  const wording = useWording();
  const { t } = wording;
  const { colors } = useAppTheme();
  return (
    <Column gap="sm">
      <Inline wrap spread style={styles.head}>
        <View aria-live="polite" style={styles.shrinks}>
          <Inline>
            {firstPage?.total !== undefined && (
              <AppText role="heading" variant="heading" style={styles.shrinks}>
                {countLabel(search.kind, firstPage.total, wording)}
              </AppText>
            )}
            {isCatchingUp && <ActivityIndicator aria-hidden color={colors.textSecond} />}
          </Inline>
          {hasSamples && (
            <AppText variant="caption" color="textSecond">
              {t('search.sampleNotice')}
            </AppText>
          )}
        </View>
        {firstPage && (
          <View style={styles.actions}>
            {firstPage.items.length > 1 && (
              <SortButton {...control} search={{ ...search, near: control.search.near }} />
            )}
            {isNarrowed(search) && <SaveButton search={search} />}
            <ShareButton search={search} />
          </View>
        )}
      </Inline>
      {firstPage?.approximate && (
        <NoticeBanner
          message={t('search.nearSpellings', { keyword: firstPage.understood?.q ?? answered.q ?? '' })}
        />
      )}
    </Column>
  );
});

function SaveButton({ search }: { search: Search }) {
  const { t } = useWording();
  const toasts = useToasts();
  const isSaved = useKeptSearches(({ saved }) => saved.some((each) => isSameSearch(each, search)));

  async function toggle() {
    if (isSaved) toasts.offerUndo(t('search.unsavedNow'), deleteSavedSearch(search));
    else if (await saveSearch(search)) toasts.confirm(t('search.savedNow'));
    else toasts.fail(t('common.notSaved'));
  }

  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-outline'}
      label={t('search.save')}
      checked={isSaved}
      onPress={toggle}
    />
  );
}

function ShareButton({ search }: { search: Search }) {
  const wording = useWording();
  const { t, format } = wording;
  const title = format.joined(t(`common.searchKind.${search.kind}`), searchName(search, wording));
  // Whoever opens it should see these results, not those at a pace of their own.
  const share = useSharing(title, linkTo('Search', { ...search, myPace: undefined }));
  return <IconButton icon="share-outline" label={t('search.share')} onPress={share} />;
}

const styles = StyleSheet.create({
  head: { minHeight: TAP_TARGET, columnGap: 0, rowGap: 0 },
  shrinks: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexShrink: 1, marginLeft: 'auto', marginRight: -SPACE.sm },
});
