import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONT_NAMES } from './typography';

/** True once text may be drawn. If loading fails, the system's font stands in. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    ...Ionicons.font,
    [FONT_NAMES.regular]: require('../../assets/fonts/NotoSansJP-Regular.ttf'),
    [FONT_NAMES.heavy]: require('../../assets/fonts/NotoSansJP-ExtraBold.ttf'),
  });
  return loaded || error !== null;
}
