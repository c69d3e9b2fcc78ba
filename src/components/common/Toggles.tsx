import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE, themedStyles, useIsCramped } from '@/theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Grow, Inline } from './Layout';
import { Tappable } from './Tappable';

interface CaptionProps {
  label: string;
  detail?: string;
}

export function RowCaption({ label, detail, bold }: CaptionProps & { bold?: boolean }) {
  return (
    <Grow>
      <AppText variant={bold ? 'bodyBold' : 'body'}>{label}</AppText>
      {!!detail && (
        <AppText variant="small" color="textSecond">
          {detail}
        </AppText>
      )}
    </Grow>
  );
}

interface ToggleProps extends CaptionProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch; the platform's own, nested in it, would be a second control. */
export function SwitchRow({
  checked,
  onChange,
  disabled,
  icon,
  ...caption
}: ToggleProps & { icon?: IconName; bold?: boolean }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Tappable
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      {icon && !isCramped && <IconDisc name={icon} />}
      <RowCaption {...caption} />
      <View style={[styles.track, checked && styles.trackOn, disabled && styles.dimmed]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

export function CheckRow({ checked, onChange, disabled, ...caption }: ToggleProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.boxOn, disabled && styles.dimmed]}>
        {checked && <Icon name="checkmark" size={18} color="onBrand" />}
      </View>
      <RowCaption {...caption} />
    </Tappable>
  );
}

interface RadioOptionProps extends CaptionProps {
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** A fee or a badge; not a control. */
  trailing?: ReactNode;
}

export function RadioOption({ checked, onPress, disabled, trailing, ...caption }: RadioOptionProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, styles.option, checked && styles.optionOn, disabled && styles.dimmed]}
    >
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={checked ? 'brandText' : 'outline'}
      />
      <Inline wrap style={styles.optionBody}>
        <View style={styles.optionCaption}>
          <RowCaption {...caption} bold />
        </View>
        {trailing}
      </Inline>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  dimmed: { opacity: 0.5 },
  track: { width: 50, padding: 3, borderRadius: CORNER.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.brand, alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: CORNER.pill, backgroundColor: colors.onInk },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.tag,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  boxOn: { borderColor: colors.brand, backgroundColor: colors.brand },
  option: {
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  optionBody: { flex: 1 },
  // With large text the trailing part moves below, rather than squeeze this.
  optionCaption: { flexDirection: 'row', flexGrow: 1, flexBasis: '55%' },
  optionOn: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
}));
