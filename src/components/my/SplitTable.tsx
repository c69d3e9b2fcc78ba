import { StyleSheet, View } from 'react-native';
import type { Split } from '@domain/schemas/member';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE, useIsCramped } from '@/theme';
import { AppText, RowGroup } from '../common';

function Line({ cells, isHead }: { cells: string[]; isHead?: boolean }) {
  const isCramped = useIsCramped();
  return (
    <View accessible style={[styles.line, isCramped && styles.wrapped]}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={isHead ? 'caption' : index === 1 ? 'bodyBold' : 'small'}
          color={isHead || index === 2 ? 'textSecond' : 'text'}
          style={[isCramped ? styles.whole : styles.cell, index > 0 && styles.right]}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

/** The time at each point, and the pace since the one before. */
export function SplitTable({ splits }: { splits: Split[] }) {
  const { t } = useTexts();
  const format = useFormats();
  return (
    <RowGroup>
      <Line isHead cells={[t('my.records.point'), t('my.records.elapsed'), t('my.records.lapPace')]} />
      {splits.map(({ km, timeSec }, index) => {
        const before = splits[index - 1] ?? { km: 0, timeSec: 0 };
        const pace = km > before.km ? format.pace((timeSec - before.timeSec) / (km - before.km)) : '–';
        return <Line key={index} cells={[format.km(km), format.stopwatch(timeSec), pace]} />;
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  cell: { flex: 1 },
  wrapped: { flexWrap: 'wrap' },
  whole: { flexGrow: 1 },
  right: { textAlign: 'right' },
});
