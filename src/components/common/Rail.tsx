import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/theme';

/** Scrolls sideways, running out through the gutter to the screen's edges. */
export function Rail({ gap = 'md', children }: PropsWithChildren<{ gap?: keyof typeof SPACE }>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={[styles.content, { gap: SPACE[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -GUTTER, flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: GUTTER },
});
