import { View } from 'react-native';
import type { RaceRecord } from '@domain/schemas/member';
import { AppText, DateBlock, IconLine, Inline, ListingRow, StatusTag } from '@/components/common';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';

export function RecordRow({ record }: { record: RaceRecord }) {
  const { t } = useTexts();
  const format = useFormats();
  const times = [
    { label: t('my.records.netShort'), seconds: record.netTimeSec, color: 'text' },
    { label: t('my.records.grossShort'), seconds: record.grossTimeSec, color: 'textSecond' },
  ] as const;
  return (
    <ListingRow
      onPress={() => openScreen('Record', { id: record.id })}
      leading={<DateBlock date={record.raceDate} />}
      tags={!record.finished && <StatusTag tone="warning" label={t('my.records.unfinished')} />}
      title={format.localised(record.raceName, record.raceNameEn)}
    >
      <IconLine icon="flag-outline">
        {format.joined(format.distance(record.distanceKm), format.prefecture(record.prefectureCode))}
      </IconLine>
      <Inline wrap gap="lg">
        {times.map(
          ({ label, seconds, color }) =>
            seconds !== null && (
              <View key={label}>
                <AppText variant="caption" color="textSecond">
                  {label}
                </AppText>
                <AppText variant="figure" color={color}>
                  {format.stopwatch(seconds)}
                </AppText>
              </View>
            ),
        )}
      </Inline>
    </ListingRow>
  );
}
