import { Children, useDeferredValue, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN_WIDTH, GUTTER, RAIL_CARD_WIDTH, SPACE } from '@/theme';
import { PlaceInRail } from './cover/CoverArt';

interface RailProps {
  gap?: keyof typeof SPACE;
  ref?: Ref<ScrollView>;
}

const CARDS_IN_VIEW = Math.ceil(COLUMN_WIDTH / RAIL_CARD_WIDTH);

/** Scrolls sideways, running out through the gutter to the screen's edges. */
export function Rail({ gap = 'md', ref, children }: PropsWithChildren<RailProps>) {
  return (
    <ScrollView
      ref={ref}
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

/** A rail that paints the cards in view first, and adds the others once the screen is up. */
export function CardRail({ children }: PropsWithChildren) {
  const shown = useDeferredValue(Infinity, CARDS_IN_VIEW);
  return (
    <Rail>
      {Children.map(
        children,
        (card, place) => place < shown && <PlaceInRail value={place}>{card}</PlaceInRail>,
      )}
    </Rail>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -GUTTER, flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: GUTTER },
});
