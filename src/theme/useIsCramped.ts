import { Platform, useWindowDimensions } from 'react-native';
import { useFontScale } from './textSize';
import { COLUMN_WIDTH } from './tokens';

const ROOM_FOR_TWO_COLUMNS = 280;

/** The width of the screen that would hold as many letters at the usual text size. */
export function useTextRoom(): number {
  const { width } = useWindowDimensions();
  return (Platform.OS === 'web' ? Math.min(width, COLUMN_WIDTH) : width) / useFontScale();
}

/** Whether the reader's text is so large that things side by side would break their words, and should be stacked. */
export const useIsCramped = (): boolean => useTextRoom() < ROOM_FOR_TWO_COLUMNS;
