import { memo, useImperativeHandle, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { LongListProps } from './longListProps';
import { useListWindow } from './useListWindow';

function DrawnLine<Line>({ item, renderItem }: { item: Line } & Pick<LongListProps<Line>, 'renderItem'>) {
  return renderItem({ item });
}

const KeptLine = memo(DrawnLine) as typeof DrawnLine;

/** The browser keeps the view still by a line, and must not take an empty room for one. */
const room = (height: number) => ({ height, overflowAnchor: 'none' }) as const;

/**
 * FlashList's recycled rows stand out of order in the document, which is the order of the Tab key and of screen
 * readers. FlatList draws its batches in one go, which drops frames.
 */
export function LongList<Line>({ ref, data, keyExtractor, renderItem, ...list }: LongListProps<Line>) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));
  const keys = useMemo(() => data.map(keyExtractor), [data, keyExtractor]);
  const { body, drawn } = useListWindow(scroller, keys, list);
  const isEmpty = data.length === 0;

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps={list.keyboardShouldPersistTaps}>
      {list.ListHeaderComponent}
      <div style={room(isEmpty ? 0 : drawn.above)} />
      <div ref={body}>
        {data.slice(drawn.first, drawn.end).map((item) => (
          <KeptLine key={keyExtractor(item)} item={item} renderItem={renderItem} />
        ))}
      </div>
      {isEmpty ? list.ListEmptyComponent : <div style={room(drawn.below)} />}
      {list.ListFooterComponent}
    </ScrollView>
  );
}
