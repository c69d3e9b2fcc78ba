import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import type { LongListProps } from './longListProps';

export function LongList<Line>({ ref, ...list }: LongListProps<Line>) {
  const flashList = useRef<FlashListRef<Line>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => flashList.current?.scrollToTop({ animated: false }),
  }));
  return (
    <FlashList
      ref={flashList}
      // Otherwise the list holds on to a row of the last search while new results arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      {...list}
    />
  );
}
