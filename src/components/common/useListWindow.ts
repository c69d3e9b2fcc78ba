import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';
import { nextWindow, type ListWindow } from '@/utils/listWindow';

/** Stands for a line until it has been drawn. */
const USUAL_HEIGHT = 120;
/** What a phone's screen shows of a new list. A taller window gets the rest in the next step. */
const FIRST_LINES = 5;

interface ListEnd {
  onEndReached: () => void;
  /** In heights of the view. */
  onEndReachedThreshold: number;
}

/** Measures a line after the browser's layout, when that costs nothing: as it comes, and whenever it changes. */
function lineMeasurer() {
  const heights = new Map<string | undefined, number>();
  const observer = new ResizeObserver((resized) => {
    for (const { target, contentRect } of resized)
      if (contentRect.width > 0) heights.set((target as HTMLElement).dataset.key, contentRect.height);
  });
  function measure(line: HTMLDivElement) {
    observer.observe(line);
    return () => observer.unobserve(line);
  }
  return { measure, heightOf: (key: string) => heights.get(key) ?? USUAL_HEIGHT };
}

/**
 * Which lines a list in a browser draws, a step each frame. `body` is the ref for the element that holds just those,
 * and `measure` for each of them, with its key in `data-key`.
 */
export function useListWindow(scroller: RefObject<ScrollView | null>, keys: string[], listEnd: ListEnd) {
  const body = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<ListWindow>({ first: 0, end: FIRST_LINES, above: 0, below: 0 });
  const [{ measure, heightOf }] = useState(lineMeasurer);
  const scrolled = useRef({ to: 0, isRising: false });
  const endedAt = useRef<string[]>(undefined);

  const [earlierKeys, setEarlierKeys] = useState(keys);
  if (keys !== earlierKeys) {
    setEarlierKeys(keys);
    const isNewList = !earlierKeys.includes(keys[0] ?? '');
    if (isNewList && drawn.first === 0) setDrawn({ ...drawn, end: FIRST_LINES });
  }

  const step = useEffectEvent((view: HTMLElement) => {
    const { top: viewTop, height } = view.getBoundingClientRect();
    // A screen that another covers has no size.
    if (!body.current || !height) return;
    const to = view.scrollTop;
    if (to !== scrolled.current.to) scrolled.current = { to, isRising: to < scrolled.current.to };
    const heights = keys.map(heightOf);
    const top = viewTop - body.current.getBoundingClientRect().top + drawn.above;
    const next = nextWindow(heights, { top, height, isRising: scrolled.current.isRising }, drawn);
    if (!shallow(next, drawn)) setDrawn(next);

    const left = heights.reduce((rest, line) => rest + line, -top - height);
    const isNearEnd = keys.length > 0 && left < listEnd.onEndReachedThreshold * height;
    if (isNearEnd && endedAt.current !== keys) listEnd.onEndReached();
    endedAt.current = isNearEnd ? keys : undefined;
  });

  // An observer also reports when it starts. That gives one step a frame, after the lines have been measured.
  useEffect(() => {
    const view: HTMLElement = scroller.current?.getScrollableNode();
    const observer = new ResizeObserver(() => step(view));
    const askForStep = () => {
      observer.unobserve(view);
      observer.observe(view);
    };
    askForStep();
    if (body.current) observer.observe(body.current);
    view.addEventListener('scroll', askForStep, { passive: true });
    return () => {
      view.removeEventListener('scroll', askForStep);
      observer.disconnect();
    };
  }, [scroller, keys, drawn]);

  return { body, measure, drawn };
}
