import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import type { SearchResults } from '@/hooks/useSearchResults';
import { linkTo } from '@/services/links';
import { deleteSavedSearch, isSameSearch, saveSearch, useKeptSearches } from '@/stores/searches';
import { SPACE, useAppTheme } from '@/theme';
import { countLabel, isNarrowed, searchName, type Search } from '@/utils/search/search';
import { AppText, Column, Grow, IconButton, Inline, NoticeBanner, useToasts } from '../common';
import { useSharing } from '../web/useSharing';
import type { SearchControl } from './OptionChips';
import { SortChips } from './SortChips';

/** The count, with what can be done to the search as a whole and what should be known about its results. */
export function ResultsHead({ results, ...control }: SearchControl & { results: SearchResults }) {
  const wording = useWording();
  const { t } = wording;
  const { colors } = useAppTheme();
  const { search } = control;
  const { firstPage, items, isCatchingUp, answered } = results;
  return (
    <Column gap="sm">
      <View>
        <Inline gap="xs">
          <Grow aria-live="polite">
            <Inline>
              {firstPage?.total !== undefined && (
                <AppText role="heading" variant="heading" style={styles.count}>
                  {countLabel(search.kind, firstPage.total, wording)}
                </AppText>
              )}
              {isCatchingUp && <ActivityIndicator aria-hidden color={colors.textSecond} />}
            </Inline>
            {items.some(({ isSample }) => isSample) && (
              <AppText variant="caption" color="textSecond">
                {t('search.sampleNotice')}
              </AppText>
            )}
          </Grow>
          {isNarrowed(search) && <SaveButton search={search} />}
          <ShareButton search={search} />
        </Inline>
        {items.length > 1 && <SortChips {...control} />}
      </View>
      {firstPage?.approximate && (
        <NoticeBanner message={t('search.nearSpellings', { keyword: answered.q ?? '' })} />
      )}
    </Column>
  );
}

function SaveButton({ search }: { search: Search }) {
  const { t } = useWording();
  const toasts = useToasts();
  const isSaved = useKeptSearches(({ saved }) => saved.some((each) => isSameSearch(each, search)));

  function toggle() {
    (isSaved ? deleteSavedSearch : saveSearch)(search);
    toasts.confirm(t(isSaved ? 'search.unsavedNow' : 'search.savedNow'));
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
  return (
    <View style={styles.lastButton}>
      <IconButton icon="share-outline" label={t('search.share')} onPress={share} />
    </View>
  );
}

const styles = StyleSheet.create({ count: { flexShrink: 1 }, lastButton: { marginRight: -SPACE.sm } });
