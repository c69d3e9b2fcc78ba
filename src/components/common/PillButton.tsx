import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE, useAppTheme, type AppTheme } from '@/theme';
import { AppText, type ColorName } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger' | 'pending';

const LOOKS: Record<ButtonKind | 'disabled', { text: ColorName; fill: (theme: AppTheme) => string }> = {
  primary: { text: 'onBrand', fill: ({ colors }) => colors.brand },
  secondary: { text: 'text', fill: ({ colors }) => colors.fill },
  quiet: { text: 'brandText', fill: () => 'transparent' },
  danger: { text: 'error', fill: ({ tones }) => tones.error.tint },
  pending: { text: 'warning', fill: ({ tones }) => tones.warning.tint },
  disabled: { text: 'textSecond', fill: ({ colors }) => colors.raised },
};

const PILL_SIZES = {
  small: { variant: 'smallBold', minHeight: 36, paddingHorizontal: SPACE.lg },
  medium: { variant: 'bodyBold', minHeight: 48, paddingHorizontal: SPACE.xl },
  large: { variant: 'heading', minHeight: 56, paddingHorizontal: SPACE.xl },
} as const;

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface PillButtonProps extends LabelledAction {
  kind?: ButtonKind;
  size?: keyof typeof PILL_SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone would not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton(props: PillButtonProps) {
  const {
    label,
    onPress,
    kind = 'primary',
    size = 'medium',
    icon,
    busy,
    disabled,
    spokenLabel,
    style,
  } = props;
  const theme = useAppTheme();
  const look = LOOKS[disabled && kind !== 'pending' ? 'disabled' : kind];
  const { variant, ...box } = PILL_SIZES[size];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, box, { backgroundColor: look.fill(theme) }]}>
        {busy && <ActivityIndicator aria-hidden color={theme.colors[look.text]} />}
        {icon && !busy && <Icon name={icon} size={size === 'small' ? 16 : 20} color={look.text} />}
        <AppText variant={variant} color={look.text} centered style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: CORNER.pill, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
  },
  label: { flexShrink: 1 },
});
