import { memo, useImperativeHandle, useMemo, useRef, type Ref, type RefObject } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '@/theme';
import type { LongListProps } from './longListProps';
import { useListWindow } from './useListWindow';

interface DrawnLineProps<Line> extends Pick<LongListProps<Line>, 'renderItem'> {
  ref: Ref<HTMLDivElement>;
  lineKey: string;
  item: Line;
}

/** So that a line is not laid out or painted again when others come and go. Nothing of it shows outside its box. */
const SELF_CONTAINED = { contain: 'content' };

function DrawnLine<Line>({ ref, lineKey, item, renderItem }: DrawnLineProps<Line>) {
  return (
    <div ref={ref} data-key={lineKey} style={SELF_CONTAINED}>
      {renderItem({ item })}
    </div>
  );
}

const KeptLine = memo(DrawnLine) as typeof DrawnLine;

/** The browser keeps the view still by a line, and must not take an empty room for one. */
const room = (height: number) => ({ height, overflowAnchor: 'none' }) as const;

/** A component of its own, so that a step of the scroll renders nothing else. */
function LinesInReach<Line>(props: LongListProps<Line> & { scroller: RefObject<ScrollView | null> }) {
  const { scroller, data, keyExtractor, renderItem } = props;
  const keys = useMemo(() => data.map(keyExtractor), [data, keyExtractor]);
  const { body, measure, drawn } = useListWindow(scroller, keys, props);
  const isEmpty = data.length === 0;
  return (
    <>
      <div style={room(isEmpty ? 0 : drawn.above)} />
      <div ref={body}>
        {data.slice(drawn.first, drawn.end).map((item) => (
          <KeptLine
            key={keyExtractor(item)}
            ref={measure}
            lineKey={keyExtractor(item)}
            item={item}
            renderItem={renderItem}
          />
        ))}
      </div>
      {isEmpty ? props.ListEmptyComponent : <div style={room(drawn.below)} />}
    </>
  );
}

/**
 * FlashList's recycled rows stand out of order in the document, which is the order of the Tab key and of screen
 * readers. FlatList draws its batches in one go, which drops frames.
 */
export function LongList<Line>({ ref, ...list }: LongListProps<Line>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));
  return (
    <ScrollView ref={scroller} style={styles.list} keyboardShouldPersistTaps={list.keyboardShouldPersistTaps}>
      {list.ListHeaderComponent}
      <LinesInReach scroller={scroller} {...list} />
      {list.ListFooterComponent}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The browser moves an opaque list as one picture. Any other it may paint again at each step.
  list: { backgroundColor: colors.background },
}));
