import { useState } from 'react';
import { unitFee } from '@domain/fees';
import type { Division, RaceDistance } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, Column, Grow, Inline, PillButton } from '../common';

const SHOWN_AT_FIRST = 4;

export function DivisionList({ distance, round }: { distance: RaceDistance; round: Round | undefined }) {
  const { t } = useTexts();
  const format = useFormats();
  const [isWhole, setWhole] = useState(false);
  const { divisions } = distance;
  const shown =
    isWhole || divisions.length <= SHOWN_AT_FIRST + 1 ? divisions : divisions.slice(0, SHOWN_AT_FIRST);

  function agesOf({ minAge: from, maxAge: to }: Division): string | null {
    if (from === null) return to === null ? null : t('race.divisions.upTo', { to });
    return to === null ? t('race.divisions.from', { from }) : t('race.divisions.between', { from, to });
  }

  return (
    <Column gap="sm">
      <AppText variant="caption" color="textSecond">
        {t('race.divisions.title')}
      </AppText>
      {shown.map((division) => {
        const who = format.joined(division.sex && t(`race.divisions.${division.sex}`), agesOf(division));
        return (
          <Inline key={division.id} accessible>
            <Grow>
              <AppText variant="smallBold">{division.label}</AppText>
              {!!who && (
                <AppText variant="caption" color="textSecond">
                  {who}
                </AppText>
              )}
            </Grow>
            <AppText variant="small">{format.yen(unitFee(distance, round, division))}</AppText>
          </Inline>
        );
      })}
      {shown.length < divisions.length && (
        <PillButton
          kind="secondary"
          size="small"
          label={t('race.divisions.showAll', { count: divisions.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Column>
  );
}
