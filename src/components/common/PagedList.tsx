import { memo, useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { GUTTER, SPACE } from '@/theme';
import { RowsSkeleton } from '../skeleton/Skeletons';
import { AppText } from './AppText';
import { Column } from './Layout';
import { LongList } from './LongList';
import type { ListHandle } from './longListProps';
import { NoticeBanner } from './NoticeBanner';
import { PillButton } from './PillButton';
import { PlainView } from './Plain';
import { AwaitedData, StaleNote, type QueryLike } from './QueryView';
import { Spinner } from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';

/** A react-query result, infinite or not. */
interface PagedQuery extends QueryLike<unknown> {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

type ListLine<Item> = { key: string; heading: string } | { key: string; item: Item };

interface PagedListProps<Item> {
  query: PagedQuery;
  /** The items of all the pages so far. */
  items: readonly Item[];
  /** While it stays the same function, a row renders again only when its item changes. */
  renderItem: (item: Item) => ReactElement;
  /** The heading that an item stands under; a new one is drawn wherever it changes. */
  groupOf?: (item: Item) => string;
  /** Where one item may stand in several rows. By default its id. */
  keyOf?: (item: Item) => string;
  /** Scrolls with the list, and stays while it loads or is empty. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  listRef?: Ref<ListHandle>;
}

const idOf = ({ id }: { id: string }) => id;
const keyOfLine = ({ key }: { key: string }) => key;

function linesOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  groupOf?: (item: Item) => string,
) {
  const lines: ListLine<Item>[] = [];
  let group: string | undefined;
  // An item can come on two pages when the listings change between them.
  for (const [key, item] of new Map(items.map((each) => [keyOf(each), each]))) {
    const heading = groupOf?.(item);
    if (heading && heading !== group) lines.push({ key: `heading:${key}`, heading });
    group = heading;
    lines.push({ key: `item:${key}`, item });
  }
  return lines;
}

function ItemRow<Item>({ item, renderItem }: { item: Item; renderItem: (item: Item) => ReactElement }) {
  return renderItem(item);
}

// A list renders all its mounted lines again at each step of a scroll.
const Row = memo(ItemRow) as typeof ItemRow;

export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const {
    query,
    items,
    renderItem,
    keyOf = idOf,
    groupOf,
    header,
    empty,
    skeleton = <RowsSkeleton />,
    listRef,
  } = props;
  const refreshControl = usePullToRefresh(query.refetch);
  const lines = useMemo(() => linesOf(items, keyOf, groupOf), [items, keyOf, groupOf]);

  const renderLine = useCallback(
    ({ item: line }: { item: ListLine<Item> }) => (
      <PlainView style={styles.line}>
        {'item' in line ? (
          <Row item={line.item} renderItem={renderItem} />
        ) : (
          <AppText role="heading" aria-level={2} variant="heading" style={styles.heading}>
            {line.heading}
          </AppText>
        )}
      </PlainView>
    ),
    [renderItem],
  );

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage?.();
  }

  return (
    <LongList
      ref={listRef}
      data={lines}
      keyExtractor={keyOfLine}
      getItemType={(line) => ('item' in line ? 'item' : 'heading')}
      renderItem={renderLine}
      ListHeaderComponent={
        <Column style={[styles.line, styles.header]}>
          {header}
          <StaleNote query={query} />
        </Column>
      }
      ListEmptyComponent={
        <PlainView style={styles.line}>
          {query.data === undefined ? <AwaitedData query={query} skeleton={skeleton} /> : empty}
        </PlainView>
      }
      ListFooterComponent={
        <PlainView style={styles.line}>{query.hasNextPage && <NextPage query={query} />}</PlainView>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function NextPage({ query }: { query: PagedQuery }) {
  const { t } = useTexts();
  const onPress = () => query.fetchNextPage?.();
  if (query.isFetching) return <Spinner />;
  if (!query.isFetchNextPageError)
    return <PillButton kind="quiet" label={t('common.showMore')} onPress={onPress} />;
  return (
    <NoticeBanner
      tone="error"
      message={t('common.moreFailed')}
      action={{ label: t('common.retry'), onPress }}
    />
  );
}

const styles = StyleSheet.create({
  // Half of the gap on either side, which leaves room for a card's shadow and its focus ring.
  line: { paddingHorizontal: GUTTER, paddingVertical: SPACE.md / 2 },
  header: { paddingTop: 0 },
  heading: { paddingTop: SPACE.sm },
});
