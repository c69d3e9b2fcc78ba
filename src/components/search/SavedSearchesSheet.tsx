import { useWording } from '@/hooks/useSearch';
import { deleteSavedSearch, searchFrom, useKeptSearches } from '@/stores/searches';
import { searchName, type Search } from '@/utils/search/search';
import { Grow, IconButton, Inline, LinkRow, RowGroup, Sheet } from '../common';
import { RESULT_VIEWS } from './resultViews';

interface SavedSearchesSheetProps {
  onChoose: (search: Search) => void;
  onClose: () => void;
}

export function SavedSearchesSheet({ onChoose, onClose }: SavedSearchesSheetProps) {
  const wording = useWording();
  const { t } = wording;
  const saved = useKeptSearches((kept) => kept.saved).map(searchFrom);

  function open(search: Search) {
    onChoose(search);
    onClose();
  }

  function remove(search: Search) {
    deleteSavedSearch(search);
    if (useKeptSearches.getState().saved.length === 0) onClose();
  }

  return (
    <Sheet visible title={t('search.saved')} onClose={onClose}>
      <RowGroup>
        {saved.map((search, index) => {
          const name = searchName(search, wording);
          return (
            <Inline key={index} gap="xs">
              <Grow>
                <LinkRow
                  icon={RESULT_VIEWS[search.kind].icon}
                  label={name}
                  detail={t(`common.searchKind.${search.kind}`)}
                  onPress={() => open(search)}
                />
              </Grow>
              <IconButton
                icon="trash-outline"
                size="small"
                color="textSecond"
                label={t('search.deleteSaved', { name })}
                onPress={() => remove(search)}
              />
            </Inline>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
