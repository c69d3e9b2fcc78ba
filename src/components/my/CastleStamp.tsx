import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { prefectureOf } from '@domain/prefectures';
import type { Badge } from '@domain/schemas/member';
import { useTexts } from '@/i18n';
import { FONT_FAMILY, SPACE, useAppTheme } from '@/theme';
import { STAMP_COLORS } from '@/theme/printColors';

/** A keep of three roofs on its stone base, around the origin. */
const KEEP =
  'M-3-20h6q2 5 8 6h-22q6-1 8-6zM-6-13h12v3h-12zM-8-9h16q2 4 7 5h-30q5-1 7-5zM-10-3h20v3h-20z' +
  'M-12 1h24q2 4 8 5h-40q6-1 8-5zM-13 7h26q0 6 3 10h-32q3-4 3-10z';

interface BrushProps {
  text: string;
  x: number;
  y: number;
  size: number;
  fill: string;
}

/** Writes downwards from `y`. */
function Brush({ text, x, y, size, fill }: BrushProps) {
  return [...text].map((character, index) => (
    <Text
      key={index}
      x={x}
      y={y + (index + 0.88) * size}
      fontSize={size}
      fontFamily={FONT_FAMILY.heavy}
      textAnchor="middle"
      fill={fill}
    >
      {character}
    </Text>
  ));
}

/** As in a temple's stamp book: black writing over a vermilion seal. One still to collect is an empty page. */
export function CastleStamp({
  castle,
  isEarned,
}: {
  castle: NonNullable<Badge['castle']>;
  isEarned: boolean;
}) {
  const { t } = useTexts();
  const { colors } = useAppTheme();
  const blank = { paper: colors.fill, edge: colors.outline, seal: colors.border, ink: colors.outline };
  const { paper, edge, seal, ink } = isEarned ? STAMP_COLORS : blank;
  // The castle where the race is named for one, and otherwise its prefecture.
  const name =
    /^[\u4E00-\u9FFFヶケノ]{2,4}城/.exec(castle.series)?.[0] ?? prefectureOf(castle.prefectureCode).short;
  const size = Math.min(21, 60 / name.length);
  return (
    <View aria-hidden style={styles.page}>
      <Svg viewBox="0 0 96 132" width="100%" height="100%">
        <Rect
          x={1}
          y={1}
          width={94}
          height={130}
          rx={4}
          fill={paper}
          stroke={edge}
          strokeDasharray={isEarned ? undefined : '4 3'}
        />
        <G transform={`translate(48 93) rotate(${(castle.prefectureCode % 5) * 3 - 6})`}>
          <Circle r={31} fill="none" stroke={seal} strokeWidth={2.5} />
          <Circle r={27} fill="none" stroke={seal} strokeWidth={0.8} />
          <Path d={KEEP} fill={seal} transform="translate(0 2)" />
        </G>
        <Brush text={name} x={48} y={34 - (name.length * size) / 2} size={size} fill={ink} />
        {isEarned && (
          <>
            <Brush text={t('my.badges.stampMotto')} x={81} y={9} size={9} fill={ink} />
            <Rect x={8} y={10} width={14} height={24} rx={1.5} fill={seal} />
            <Brush text={t('my.badges.stampSeal')} x={15} y={13} size={9} fill={paper} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ page: { width: '100%', aspectRatio: 96 / 132, marginBottom: SPACE.sm } });
