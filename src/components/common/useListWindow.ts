import { startTransition, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';
import { fillsView, nextWindow, type ListWindow } from '@/utils/listWindow';

/** Stands for a line until it has been drawn. */
const USUAL_HEIGHT = 120;
/** What a phone's screen shows of a new list. A taller window gets the rest in the next step. */
const FIRST_LINES = 5;

interface ListEnd {
  onEndReached: () => void;
  /** In heights of the view. */
  onEndReachedThreshold: number;
}

/**
 * Which lines a list in a browser draws. `body` is for the element that holds just those. Unless the view has a gap,
 * a step is a transition, which React renders in slices between frames and keystrokes.
 */
export function useListWindow(scroller: RefObject<ScrollView | null>, keys: string[], listEnd: ListEnd) {
  const body = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<ListWindow>({ first: 0, end: FIRST_LINES, above: 0, below: 0 });
  const heights = useRef(new Map<string, number>());
  const asked = useRef<{ from: ListWindow; next: ListWindow }>(undefined);
  const endedAt = useRef<string[]>(undefined);

  const [earlierKeys, setEarlierKeys] = useState(keys);
  if (keys !== earlierKeys) {
    setEarlierKeys(keys);
    const isNewList = !earlierKeys.includes(keys[0] ?? '');
    if (isNewList && drawn.first === 0) setDrawn({ ...drawn, end: FIRST_LINES });
  }

  const step = useEffectEvent(() => {
    const view: HTMLElement | undefined = scroller.current?.getScrollableNode();
    // A screen that another covers has no size.
    if (!body.current || !view?.clientHeight) return;
    [...body.current.children].forEach((line, index) =>
      heights.current.set(keys[drawn.first + index] ?? '', line.getBoundingClientRect().height),
    );
    const lineHeights = keys.map((key) => heights.current.get(key) ?? USUAL_HEIGHT);
    const top = view.getBoundingClientRect().top - body.current.getBoundingClientRect().top + drawn.above;
    const seen = { top, height: view.clientHeight };
    const next = nextWindow(lineHeights, seen, drawn);
    if (!shallow(next, asked.current?.from === drawn ? asked.current.next : drawn)) {
      asked.current = { from: drawn, next };
      if (fillsView(lineHeights, seen, drawn)) startTransition(() => setDrawn(next));
      else setDrawn(next);
    }

    const left = lineHeights.reduce((rest, height) => rest + height, -top - view.clientHeight);
    const isNearEnd = keys.length > 0 && left < listEnd.onEndReachedThreshold * view.clientHeight;
    if (isNearEnd && endedAt.current !== keys) listEnd.onEndReached();
    endedAt.current = isNearEnd ? keys : undefined;
  });

  useEffect(() => {
    const view: HTMLElement = scroller.current?.getScrollableNode();
    const onScroll = () => step();
    view.addEventListener('scroll', onScroll, { passive: true });
    return () => view.removeEventListener('scroll', onScroll);
  }, [scroller]);

  // An observer also reports when it starts, and does so after the browser's layout, when measuring costs nothing.
  useEffect(() => {
    const observer = new ResizeObserver(() => step());
    observer.observe(scroller.current?.getScrollableNode());
    if (body.current) observer.observe(body.current);
    return () => observer.disconnect();
  }, [scroller, keys, drawn]);

  return { body, drawn };
}
