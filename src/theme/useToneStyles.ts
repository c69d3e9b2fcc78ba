import { stylesFor } from './stylesFor';
import { themedStyles } from './useAppTheme';

const useTextColors = themedStyles(({ tones }) => stylesFor(tones, ({ text }) => ({ color: text })));
const useTints = themedStyles(({ tones }) => stylesFor(tones, ({ tint }) => ({ backgroundColor: tint })));

/** Each tone's text colour and its tint, as styles. */
export const useToneStyles = () => ({ text: useTextColors(), tint: useTints() });
