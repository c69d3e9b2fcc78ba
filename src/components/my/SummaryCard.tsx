import { StyleSheet, View } from 'react-native';
import type { ActivitySummary } from '@domain/schemas/member';
import { tokyoMonth } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE } from '@/theme';
import { AppText, Column, Inline, Panel } from '../common';

function SmallFigure({ label, value, gilded }: { label: string; value: string; gilded?: boolean }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="heading" color={gilded ? 'achievement' : 'onInk'}>
        {value}
      </AppText>
      <AppText variant="caption" color="onInkSecond">
        {label}
      </AppText>
    </View>
  );
}

export function SummaryCard({ summary }: { summary: ActivitySummary }) {
  const { t } = useTexts();
  const format = useFormats();
  const month = useClock(tokyoMonth);
  // A summary kept for offline use can be last month's.
  const km = summary.month === month ? summary.monthDistanceKm : null;
  return (
    <Panel ink gap="lg">
      <Column accessible gap="xs">
        <AppText variant="smallBold" color="onInkSecond">
          {t('my.summary.monthDistance', { month: format.month(month) })}
        </AppText>
        <AppText variant="hero" color={km === null ? 'onInkSecond' : 'brand'}>
          {km === null ? '–' : km.toFixed(1)}
          <AppText variant="heading" color="onInkSecond">
            {' km'}
          </AppText>
        </AppText>
        {km === null && (
          <AppText variant="small" color="onInkSecond">
            {t('my.summary.notReported')}
          </AppText>
        )}
      </Column>
      <Inline wrap gap="md" style={styles.figures}>
        <SmallFigure label={t('my.summary.mileage')} value={format.number(summary.mileagePoints)} />
        <SmallFigure label={t('my.summary.reward')} value={format.number(summary.rewardPoints)} />
        <SmallFigure
          label={t('my.summary.stageLabel')}
          value={t(`my.summary.stage.${summary.membershipStage}`)}
          gilded={summary.membershipStage !== 'regular'}
        />
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: SPACE.md },
  figure: { flexGrow: 1 },
});
