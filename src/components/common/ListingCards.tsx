import type { PropsWithChildren, ReactNode } from 'react';
import { RAIL_CARD_WIDTH, SPACE, TAP_TARGET, themedStyles, useFontScale, useIsCramped } from '@/theme';
import { AppText } from './AppText';
import { cardSurface, Inline } from './Layout';
import { ListingTitle } from './ListingTitle';
import { PlainView } from './Plain';
import { Tappable } from './Tappable';

export interface ListingCardProps {
  onPress: () => void;
  /** One icon button, in a corner. It lies over the card and not in it, so each is a control of its own. */
  trailing?: ReactNode;
}

interface ListingRowProps extends ListingCardProps {
  /** A date block or a thumbnail. */
  leading: ReactNode;
  tags?: ReactNode;
  title: string;
  /** Closer lines, and the icon button at the foot, which leaves the title the whole width. */
  dense?: boolean;
}

/** The row that every list is made of. */
export function ListingRow({
  onPress,
  trailing,
  leading,
  tags,
  title,
  dense,
  children,
}: PropsWithChildren<ListingRowProps>) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const clearOfTrailing = !!trailing && !isCramped && !dense && styles.besideTrailing;
  return (
    <PlainView style={styles.underTrailing}>
      <Tappable onPress={onPress} style={[styles.row, dense && styles.denseRow, isCramped && styles.stacked]}>
        {leading}
        <PlainView
          style={[dense ? styles.denseLines : styles.lines, isCramped ? styles.below : styles.beside]}
        >
          {!!tags && (
            <Inline gap="xs" wrap style={clearOfTrailing}>
              {tags}
            </Inline>
          )}
          <ListingTitle variant="bodyBold" numberOfLines={3} style={!tags && clearOfTrailing}>
            {title}
          </ListingTitle>
          {children}
        </PlainView>
      </Tappable>
      {!!trailing && (
        <PlainView style={dense && !isCramped ? styles.denseTrailing : styles.trailing}>{trailing}</PlainView>
      )}
    </PlainView>
  );
}

/** Any wider, and the next card would not show at the edge of a small phone. */
const MAX_CARD_GROWTH = 1.3;

interface RailCardProps extends ListingCardProps {
  /** A `Cover` of the shape `card`. */
  cover: ReactNode;
  /** What is urgent, above the title. */
  lead?: string;
  title: string;
  /** At the foot, level with those of the cards beside it. */
  tags?: ReactNode;
}

export function RailCard({
  onPress,
  trailing,
  cover,
  lead,
  title,
  tags,
  children,
}: PropsWithChildren<RailCardProps>) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const width = RAIL_CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CARD_GROWTH);
  return (
    <PlainView style={styles.underTrailing}>
      <Tappable onPress={onPress} style={[styles.card, { width }]}>
        {cover}
        <PlainView style={[styles.lines, styles.cardBody]}>
          {!!lead && (
            <AppText variant="smallBold" color="brandText">
              {lead}
            </AppText>
          )}
          <ListingTitle variant="bodyBold" numberOfLines={fontScale > MAX_CARD_GROWTH ? 3 : 2}>
            {title}
          </ListingTitle>
          {children}
          <Inline gap="xs" wrap style={[styles.foot, !!trailing && styles.footBesideTrailing]}>
            {tags}
          </Inline>
        </PlainView>
      </Tappable>
      {!!trailing && <PlainView style={styles.cardTrailing}>{trailing}</PlainView>}
    </PlainView>
  );
}

const useStyles = themedStyles((theme) => ({
  underTrailing: { position: 'relative' },
  row: { ...cardSurface(theme), flexDirection: 'row', alignItems: 'flex-start', gap: 14, padding: 14 },
  denseRow: { gap: 10, paddingVertical: SPACE.sm, paddingHorizontal: 10, alignItems: 'center' },
  denseLines: { gap: 1 },
  denseTrailing: { position: 'absolute', bottom: 0, right: 0 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  beside: { flex: 1, minWidth: 0 },
  below: { alignSelf: 'stretch' },
  lines: { gap: SPACE.xs },
  besideTrailing: { paddingRight: TAP_TARGET - SPACE.lg },
  trailing: { position: 'absolute', top: SPACE.xs, right: 2 },
  card: {
    ...cardSurface(theme),
    flexGrow: 1,
    overflow: 'hidden',
  },
  cardBody: { flexGrow: 1, padding: SPACE.md },
  foot: { marginTop: 'auto', paddingTop: SPACE.xs },
  footBesideTrailing: { minHeight: 26, paddingRight: TAP_TARGET - SPACE.md },
  cardTrailing: { position: 'absolute', bottom: 2, right: 2 },
}));
