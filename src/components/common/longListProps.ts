import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ListHandle {
  scrollToTop(): void;
}

/** The part of FlashList's props that the web's list takes too. */
export interface LongListProps<Line> extends Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps'
> {
  ref?: Ref<ListHandle>;
  data: Line[];
  keyExtractor: (line: Line) => string;
  getItemType: (line: Line) => string;
  renderItem: (cell: { item: Line }) => ReactElement;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
  onEndReached: () => void;
  onEndReachedThreshold: number;
}
