import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useIsCramped, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Grow, Inline, Panel, Rule } from './Layout';
import type { LabelledAction } from './PillButton';
import { Tappable } from './Tappable';
import { RowCaption } from './Toggles';

/** A card of `FactRow`s, `LinkRow`s or `SwitchRow`s, ruled apart. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

interface FactRowProps {
  label: string;
  value: string;
  icon?: IconName;
  /** For 未定 and 不明. */
  muted?: boolean;
}

export function FactRow({ label, value, icon, muted }: FactRowProps) {
  const isCramped = useIsCramped();
  return (
    <View accessible style={isCramped ? styles.stackedFact : [styles.row, styles.fact]}>
      <Inline style={!isCramped && styles.factLabel}>
        {icon && <Icon name={icon} size={16} color="textSecond" />}
        <Grow>
          <AppText variant="small" color="textSecond">
            {label}
          </AppText>
        </Grow>
      </Inline>
      <AppText selectable color={muted ? 'textSecond' : 'text'} style={!isCramped && styles.grows}>
        {value}
      </AppText>
    </View>
  );
}

interface LinkRowProps extends LabelledAction {
  icon?: IconName;
  tone?: Tone;
  detail?: string;
  /** A count or the present choice, at the right. */
  value?: string;
  /** It leaves the app. */
  external?: boolean;
}

export function LinkRow({ label, detail, value, icon, tone, external, onPress }: LinkRowProps) {
  const isCramped = useIsCramped();
  return (
    <Tappable role={external ? 'link' : 'button'} onPress={onPress} style={styles.row}>
      {icon && !isCramped && <IconDisc name={icon} tone={tone} />}
      <RowCaption label={label} detail={isCramped ? [value, detail].filter(Boolean).join('\n') : detail} />
      {!!value && !isCramped && (
        <AppText variant="smallBold" color="textSecond" style={styles.linkValue}>
          {value}
        </AppText>
      )}
      <Icon name={external ? 'open-outline' : 'chevron-forward'} size={16} color="textThird" />
    </Tappable>
  );
}

/** One short fact on a card, led by its icon. */
export function IconLine({ icon, urgent, children }: { icon: IconName; urgent?: boolean; children: string }) {
  const color = urgent ? 'brandText' : 'textSecond';
  return (
    <Inline gap="xs">
      <Icon name={icon} size={13} color={color} />
      <AppText variant={urgent ? 'smallBold' : 'small'} color={color} style={styles.grows}>
        {children}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: SPACE.xs, paddingHorizontal: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  fact: { alignItems: 'flex-start' },
  factLabel: { width: '36%', paddingTop: 2 },
  grows: { flex: 1, minWidth: 0 },
  stackedFact: { paddingVertical: SPACE.md },
  linkValue: { maxWidth: '40%' },
});
