import { useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './longListProps';

/** Recycled rows stand out of order in the document, which is the order of the Tab key and of screen readers. */
export function LongList<Line>({ ref, getItemType, ...list }: LongListProps<Line>) {
  const flatList = useRef<FlatList<Line>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => flatList.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <FlatList
      ref={flatList}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      {...list}
    />
  );
}
