import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TAP_TARGET } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

// react-native-web answers the space bar only on buttons.
const spaceBar = (onPress: () => void): object => ({
  onKeyDown(event: { key: string; preventDefault: () => void }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

/** The base of every control: a role, a target for a thumb and a pressed state. */
export function Tappable({ role = 'button', style, onPress, disabled, ...rest }: TappableProps) {
  const needsSpaceBar = Platform.OS === 'web' && !disabled && role !== 'button' && role !== 'link';
  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-disabled={disabled ?? undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(needsSpaceBar && spaceBar(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET },
  pressed: { opacity: 0.6 },
});
