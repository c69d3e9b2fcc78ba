import { Platform, type GestureResponderEvent } from 'react-native';

const SECOND_TAP = { withinMs: 400, withinPoints: 24 };

let last: { x: number; y: number; at: number } | undefined;

/**
 * Whether a tap repeats the last one. It goes by the place and not by the control, because by then another row,
 * button or dialog may be under the finger; and by the event's own time, because a slow render delays its handling.
 */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!event || !x || !y) return false;
  const at = Platform.OS === 'web' ? event.timeStamp : (timestamp ?? 0);
  const isSoon = last && at >= last.at && at - last.at < SECOND_TAP.withinMs;
  if (last && isSoon && Math.hypot(x - last.x, y - last.y) < SECOND_TAP.withinPoints) return true;
  last = { x, y, at };
  return false;
}
