import { pointOnProfile, type HeightProfile, type ProfilePoint } from '@domain/elevation';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE, useIsCramped } from '@/theme';
import { AppText, Inline, Panel } from '../common';
import { CaptionedFigure } from '../detail/CaptionedFigure';
import { AXIS_WIDTH, ProfilePlot } from './ProfilePlot';
import { useScrubbing } from './useScrubbing';

/** To a screen reader it is a slider, named by a summary of the course and valued by the point that it is at. */
export function ProfileChart({ gatesKm = [], ...profile }: HeightProfile & { gatesKm?: number[] }) {
  const { t } = useTexts();
  const format = useFormats();
  const { heights, distanceKm } = profile;
  const lastIndex = heights.length - 1;
  const peakIndex = heights.indexOf(Math.max(...heights));
  const { index, sliderProps } = useScrubbing(lastIndex);
  const at = (pointIndex: number) => pointOnProfile(profile, pointIndex);

  const summary = t('course.profile.summary', {
    start: at(0).metres,
    finish: at(lastIndex).metres,
    highest: at(peakIndex).metres,
    peakKm: at(peakIndex).km,
    lowest: Math.round(Math.min(...heights)),
  });
  const point = at(index);
  const { km, metres, gradient } = point;
  const slope = gradient === 0 ? 'level' : gradient > 0 ? 'uphill' : 'downhill';
  const reading = t('course.profile.point', {
    km,
    metres,
    slope: t(`course.profile.${slope}`, { percent: Math.abs(gradient) }),
  });

  return (
    <Panel gap="xs" style={styles.panel}>
      <Readout {...point} />
      <View aria-label={summary} aria-valuetext={reading} style={styles.plot} {...sliderProps}>
        <ProfilePlot
          heights={heights}
          markedIndex={index}
          gateShares={gatesKm.map((gateKm) => gateKm / distanceKm)}
        />
      </View>
      <Inline aria-hidden spread style={styles.distances}>
        {[0, distanceKm / 2, distanceKm].map((mark) => (
          <AppText key={mark} variant="caption" color="textSecond">
            {format.km(Number(mark.toFixed(2)))}
          </AppText>
        ))}
      </Inline>
    </Panel>
  );
}

function Readout({ km, metres, gradient }: ProfilePoint) {
  const { t } = useTexts();
  const format = useFormats();
  const isCramped = useIsCramped();
  const figures = [
    [t('course.profile.position'), format.km(km)],
    [t('course.profile.height'), format.metres(metres)],
    [t('course.profile.gradient'), `${gradient > 0 ? '+' : ''}${gradient.toFixed(1)}%`],
  ] as const;
  return (
    <Inline aria-hidden wrap>
      {figures.map(([label, value]) => (
        <CaptionedFigure
          key={label}
          label={label}
          value={value}
          variant="heading"
          style={[styles.reading, isCramped && styles.half]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg },
  reading: { flex: 1 },
  half: { minWidth: '45%' },
  plot: { marginLeft: AXIS_WIDTH, marginTop: SPACE.xxl, userSelect: 'none' },
  distances: { marginLeft: AXIS_WIDTH },
});
