import { StyleSheet } from 'react-native';
import { GUTTER, HERO_HEIGHT, RAIL_CARD_WIDTH, SPACE } from '@/theme';
import { Column, Grow, Inline, Panel } from '../common/Layout';
import { Bone, Pulse } from './Bones';

export function RowsSkeleton({ rows = 4 }: { rows?: number }) {
  return (
    <Pulse>
      {Array.from({ length: rows }, (_, index) => (
        <Panel key={index} style={styles.row}>
          <Bone width={52} height={72} corner="thumb" />
          <Grow style={styles.lines}>
            <Bone width="30%" height={18} />
            <Bone width="85%" height={18} />
            <Bone width="50%" />
            <Bone width="70%" />
          </Grow>
        </Panel>
      ))}
    </Pulse>
  );
}

/** A hero card over two rails, as on Home. */
export function RailsSkeleton() {
  return (
    <Pulse>
      <Bone height={HERO_HEIGHT} corner="hero" />
      {[0, 1].map((rail) => (
        <Column key={rail} style={styles.section}>
          <Bone width="40%" height={22} />
          <Inline gap="md" style={styles.rail}>
            {[0, 1, 2].map((card) => (
              <Bone key={card} width={RAIL_CARD_WIDTH} height={210} corner="card" />
            ))}
          </Inline>
        </Column>
      ))}
    </Pulse>
  );
}

export function DetailSkeleton() {
  return (
    <Pulse>
      <Bone height={HERO_HEIGHT} corner="hero" />
      <Column style={styles.section}>
        <Bone width="80%" height={30} />
        <Bone width="45%" />
      </Column>
      <Column gap="xxl" style={styles.section}>
        <Bone height={76} corner="card" />
        <Bone height={190} corner="card" />
      </Column>
    </Pulse>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: SPACE.lg },
  lines: { gap: SPACE.sm },
  section: { paddingTop: SPACE.md },
  rail: { overflow: 'hidden', marginRight: -GUTTER },
});
