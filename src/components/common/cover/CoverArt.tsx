import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { COVER_HUES } from '@/theme/coverColors';
import { profileLine } from '@/utils/profileLine';
import { MOTIFS, seededDice, type Motif } from './scenery';

export interface CoverArtProps {
  motif: Motif;
  /** The item's id: it picks the colouring, the skyline and the sun's place. */
  seed: string;
  /** Heights, drawn in the place of the motif's foreground. */
  profile?: readonly number[] | null;
}

const HALO_RADII = [52, 82, 118];

export const CoverArt = memo(function CoverArt({ motif, seed, profile }: CoverArtProps) {
  const dice = seededDice(seed);
  const colourings = COVER_HUES[MOTIFS[motif].hue];
  const colors = colourings[dice(0, colourings.length - 1)] ?? colourings[0];
  const sun = { cx: dice(232, 280), cy: dice(72, 88), fill: colors.sun };
  const { far, near, ground, light } = MOTIFS[motif].draw(dice);
  const line = profile && profile.length > 1 ? profileLine(profile, 100, 38) : null;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 180" preserveAspectRatio="xMaxYMax slice">
        <Rect width={320} height={180} fill={colors.sky} />
        {HALO_RADII.map((radius) => (
          <Circle key={radius} {...sun} r={radius} opacity={0.06} />
        ))}
        <Circle {...sun} r={line ? 18 : 28} />
        <Path d={far} fill={colors.far} />
        {!line && <Path d={near} fill={colors.near} />}
        {!line && <Path d={ground} fill={colors.ground} />}
        {!line && light && <Path d={light} fill={colors.sun} fillRule="evenodd" opacity={0.85} />}
      </Svg>
      {line && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 -46 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d={`${line}V54H0Z`} fill={colors.ground} />
          <Path
            d={line}
            fill="none"
            stroke={colors.sun}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      )}
    </View>
  );
});
