import { Keyboard, View } from 'react-native';
import { useTexts } from '@/i18n';
import { forgetKeywords, rememberKeyword, useKeptSearches } from '@/stores/searches';
import { ChipRow, ChoiceChip, PillButton, useToasts } from '../common';

export function RecentKeywords({ onChoose }: { onChoose: (keyword: string) => void }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const keywords = useKeptSearches((kept) => kept.keywords);
  if (keywords.length === 0) return null;

  function choose(keyword: string) {
    Keyboard.dismiss();
    rememberKeyword(keyword);
    onChoose(keyword);
  }

  return (
    <View role="group" aria-label={t('search.recent')}>
      <ChipRow>
        {keywords.map((keyword) => (
          <ChoiceChip key={keyword} icon="time-outline" label={keyword} onPress={() => choose(keyword)} />
        ))}
        <PillButton
          kind="quiet"
          size="small"
          label={t('search.forgetRecent')}
          onPress={() =>
            toasts.offerUndo(t('common.removed', { name: t('search.recent') }), forgetKeywords())
          }
        />
      </ChipRow>
    </View>
  );
}
