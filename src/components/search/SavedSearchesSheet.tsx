import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import { deleteSavedSearch, searchFrom, useKeptSearches } from '@/stores/searches';
import { SPACE } from '@/theme';
import { searchName, type Search } from '@/utils/search/search';
import { AppText, Grow, IconButton, Inline, LinkRow, PillButton, RowGroup, Sheet } from '../common';
import { RESULT_VIEWS } from './resultViews';

interface SavedSearchesSheetProps {
  onChoose: (search: Search) => void;
  onClose: () => void;
}

/** A deleted search keeps its row, with Undo, until the sheet closes: a toast would be hidden behind it. */
export function SavedSearchesSheet({ onChoose, onClose }: SavedSearchesSheetProps) {
  const { t } = useWording();
  const [saved] = useState(() => useKeptSearches.getState().saved.map(searchFrom));

  function open(search: Search) {
    onChoose(search);
    onClose();
  }

  return (
    <Sheet visible title={t('search.saved')} onClose={onClose}>
      <RowGroup>
        {saved.map((search, index) => (
          <SavedSearchRow key={index} search={search} onOpen={() => open(search)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function SavedSearchRow({ search, onOpen }: { search: Search; onOpen: () => void }) {
  const wording = useWording();
  const { t } = wording;
  const [deletion, setDeletion] = useState<{ undo: () => void }>();
  const name = searchName(search, wording);

  function undo() {
    deletion?.undo();
    setDeletion(undefined);
  }

  if (deletion) {
    const what = t('common.removed', { name });
    return (
      <Inline gap="xs" style={styles.deleted}>
        <Grow>
          <AppText role="alert" color="textSecond">
            {what}
          </AppText>
        </Grow>
        <PillButton
          kind="quiet"
          size="small"
          label={t('common.undo')}
          spokenLabel={t('common.undoOf', { what })}
          onPress={undo}
        />
      </Inline>
    );
  }
  return (
    <Inline gap="xs">
      <Grow>
        <LinkRow
          icon={RESULT_VIEWS[search.kind].icon}
          label={name}
          detail={t(`common.searchKind.${search.kind}`)}
          onPress={onOpen}
        />
      </Grow>
      <IconButton
        icon="trash-outline"
        size="small"
        color="textSecond"
        label={t('search.deleteSaved', { name })}
        onPress={() => setDeletion({ undo: deleteSavedSearch(search) })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ deleted: { paddingVertical: SPACE.md } });
