import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { FONT_NAMES } from './typography';

/** Always true: the browser paints at once and swaps our font in when it arrives. */
export function useBundledFonts(): boolean {
  const display = FontDisplay.SWAP;
  useFonts({
    ...Ionicons.font,
    [FONT_NAMES.regular]: { uri: require('../../assets/fonts/NotoSansJP-Regular.woff2'), display },
    [FONT_NAMES.heavy]: { uri: require('../../assets/fonts/NotoSansJP-ExtraBold.woff2'), display },
  });
  return true;
}
