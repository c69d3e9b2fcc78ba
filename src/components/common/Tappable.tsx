import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TAP_TARGET } from '@/theme';
import { isSecondTap } from './secondTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** It is meant to be tapped again at once, as Back or a stepper is. */
  repeats?: boolean;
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

/** The base of every control: a role, a target for a thumb, a pressed state, and no effect from a second tap. */
export function Tappable({ role = 'button', style, onPress, disabled, repeats, ...rest }: TappableProps) {
  const needsSpaceBar = Platform.OS === 'web' && !disabled && role !== 'button' && role !== 'link';
  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-disabled={disabled ?? undefined}
      onPress={(event) => {
        if (repeats || !isSecondTap(event)) onPress();
      }}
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
