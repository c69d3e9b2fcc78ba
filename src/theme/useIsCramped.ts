import { Platform, useWindowDimensions } from 'react-native';
import { useFontScale } from './textSize';
import { COLUMN_WIDTH } from './tokens';

/** In points at the usual text size. */
const ROOM_FOR_TWO_COLUMNS = 280;

/** Whether the reader's text is so large that things side by side would break their words, and should be stacked. */
export function useIsCramped(): boolean {
  const { width } = useWindowDimensions();
  const column = Platform.OS === 'web' ? Math.min(width, COLUMN_WIDTH) : width;
  return column / useFontScale() < ROOM_FOR_TWO_COLUMNS;
}
