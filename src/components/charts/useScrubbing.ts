import { useState } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

/** A screen reader or a keyboard crosses the chart in about this many steps. */
const STEPS = 20;

/** Chooses one of a chart's evenly spread points by finger, mouse, arrow key or screen reader. */
export function useScrubbing(lastIndex: number) {
  const [chosen, setChosen] = useState(0);
  const [width, setWidth] = useState(0);
  const index = Math.min(chosen, lastIndex);
  const step = Math.max(1, Math.round(lastIndex / STEPS));

  const moveTo = (wanted: number) => setChosen(Math.min(Math.max(Math.round(wanted), 0), lastIndex));
  function pointAt(x: number): void {
    if (width > 0) moveTo((x / width) * lastIndex);
  }
  const followFinger = ({ nativeEvent }: GestureResponderEvent) => pointAt(nativeEvent.locationX);

  const keyTargets: Record<string, number | undefined> = {
    ArrowRight: index + step,
    ArrowUp: index + step,
    ArrowLeft: index - step,
    ArrowDown: index - step,
    Home: 0,
    End: lastIndex,
  };
  const inBrowser: object = {
    onMouseMove: ({ nativeEvent }: { nativeEvent: { offsetX: number } }) => pointAt(nativeEvent.offsetX),
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      const target = keyTargets[event.key];
      if (target === undefined) return;
      event.preventDefault();
      moveTo(target);
    },
  };

  const sliderProps: ViewProps = {
    accessible: true,
    tabIndex: 0,
    accessibilityRole: 'adjustable',
    'aria-valuemin': 0,
    'aria-valuemax': lastIndex,
    'aria-valuenow': index,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      moveTo(index + (nativeEvent.actionName === 'increment' ? step : -step)),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
    onStartShouldSetResponder: () => true,
    onResponderGrant: followFinger,
    onResponderMove: followFinger,
    ...(Platform.OS === 'web' && inBrowser),
  };
  return { index, sliderProps };
}
