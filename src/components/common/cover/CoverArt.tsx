import { createContext, memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COVER_COLORS, type CoverMotif } from '@/theme/coverColors';
import { profileLine } from '@/utils/profileLine';
import { MOTIFS } from './motifs';
import { seededDice } from './shapes';

export interface CoverArtProps {
  /** Those that would suit. */
  motifs: readonly CoverMotif[];
  /** The item's id: it picks the motif and varies the drawing. */
  seed: string;
  /** Heights, drawn along the foot. */
  profile?: readonly number[] | null;
}

/** In a rail the colourings take turns, so that no card looks like its neighbour. */
export const PlaceInRail = createContext<number | undefined>(undefined);

const Drawing = memo(function Drawing({
  motif,
  seed,
  profile,
}: { motif: CoverMotif } & Omit<CoverArtProps, 'motifs'>) {
  const dice = seededDice(seed);
  const colourings = COVER_COLORS[motif];
  const ownTurn = dice(0, 59);
  const turn = use(PlaceInRail) ?? ownTurn;
  const colors = colourings[turn % colourings.length];
  const line = profile && profile.length > 1 ? profileLine(profile, 100, 24) : null;

  return (
    <View
      aria-hidden
      testID={`cover-${motif}`}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors?.sky }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 180" preserveAspectRatio="xMaxYMax slice">
        {MOTIFS[motif](dice, turn % 2 === 1).map(([color, path], index) => (
          <Path key={index} d={path} fill={colors?.[color]} />
        ))}
      </Svg>
      {line && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 -68 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d={`${line}V32H0Z`} fill={colors?.ground} opacity={0.88} />
          <Path
            d={line}
            fill="none"
            stroke={colors?.light}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      )}
    </View>
  );
});

export function CoverArt({ motifs, ...art }: CoverArtProps) {
  const motif = motifs[seededDice(`${art.seed} motif`)(0, motifs.length - 1)] ?? 'fields';
  return <Drawing motif={motif} {...art} />;
}
