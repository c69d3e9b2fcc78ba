import { StyleSheet } from 'react-native';
import { TAP_TARGET } from '@/theme';
import { PlainButton } from './Plain';
import type { PlainButtonProps } from './plainProps';
import { isSecondTap } from './secondTap';

export interface TappableProps extends Omit<PlainButtonProps, 'onPress'> {
  onPress: () => void;
  /** It is meant to be tapped again at once, as Back or a stepper is. */
  repeats?: boolean;
}

/** The base of every control: a role, a target for a thumb, a pressed state, and no effect from a second tap. */
export function Tappable({ role = 'button', style, onPress, repeats, ...rest }: TappableProps) {
  return (
    <PlainButton
      role={role}
      onPress={(event) => {
        if (repeats || !isSecondTap(event)) onPress();
      }}
      style={[styles.target, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET } });
