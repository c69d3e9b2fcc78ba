// The parts that the kit is made of. They take only the props that their much faster twins in a browser can.
import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { PlainButtonProps, PlainTextProps, PlainViewProps } from './plainProps';

/** It holds absolute children only with `position: 'relative'`, and in a browser it lies under those beside it. */
export const PlainView: ComponentType<PlainViewProps> = View;

export const PlainText: ComponentType<PlainTextProps> = Text;

export function PlainButton({ style, ...rest }: PlainButtonProps) {
  return (
    <Pressable
      aria-disabled={rest.disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
