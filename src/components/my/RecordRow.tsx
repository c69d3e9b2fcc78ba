import type { RaceRecord } from '@domain/schemas/member';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { DateBlock, IconLine, Inline, ListingRow, StatusTag } from '../common';
import { CaptionedFigure } from '../detail/CaptionedFigure';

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
              <CaptionedFigure
                key={label}
                label={label}
                value={format.stopwatch(seconds)}
                variant="figure"
                color={color}
              />
            ),
        )}
        {!!record.rank && (
          <CaptionedFigure
            label={t('my.records.rank')}
            value={t('my.records.place', { rank: record.rank })}
            variant="figure"
            color="textSecond"
          />
        )}
      </Inline>
    </ListingRow>
  );
}
