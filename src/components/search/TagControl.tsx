import { useApiQuery } from '@/hooks/useApiQuery';
import { useTexts } from '@/i18n';
import { apiQuery } from '@/services/apiQueries';
import { tagOption, tagsIn } from '@/utils/search/choiceFilters';
import { AppText, QueryView, Spinner } from '../common';
import { OptionChips, type SearchControl } from './OptionChips';

/** Tags are the editors' own words, so the choices come from the coming races. */
export function TagControl(control: SearchControl) {
  const { t } = useTexts();
  const query = useApiQuery(apiQuery('/race-tags'));
  return (
    <QueryView query={query} skeleton={<Spinner />}>
      {({ items }) => {
        const tags = [...new Set([...items.map(({ tag }) => tag), ...tagsIn(control.search)])];
        return tags.length > 0 ? (
          <OptionChips options={tags.map(tagOption)} {...control} />
        ) : (
          <AppText variant="small" color="textSecond">
            {t('search.noTags')}
          </AppText>
        );
      }}
    </QueryView>
  );
}
