import { titleWords } from '@/utils/titleWords';
import { AppText, type AppTextProps } from './AppText';

const WORD_JOINER = '\u2060';
/** A longer word may not fit a card's line. */
const LONGEST_KEPT_WHOLE = 8;

const keptWhole = (word: string) =>
  word.length > LONGEST_KEPT_WHOLE ? word : word.replace(/[ぁ-ヿ一-鿿](?=[ぁ-ヿ一-鿿])/g, `$&${WORD_JOINER}`);

/** Japanese may break after any character. A name breaks only between its words. */
export function ListingTitle({ children, ...text }: AppTextProps & { children: string }) {
  const shown = titleWords(children).map(keptWhole).join('');
  return (
    <AppText {...text} aria-label={shown === children ? undefined : children}>
      {shown}
    </AppText>
  );
}
