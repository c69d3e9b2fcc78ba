import { Fragment } from 'react';
import { titleWords } from '@/utils/titleWords';
import { AppText, type AppTextProps } from './AppText';

const BETWEEN_WORDS = { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as AppTextProps['style'];

export function ListingTitle({ children, style, ...text }: AppTextProps & { children: string }) {
  const words = /[ぁ-ヿ一-鿿]/.test(children) ? titleWords(children) : [children];
  return (
    <AppText {...text} style={[style, BETWEEN_WORDS]}>
      {words.map((word, index) => (
        <Fragment key={index}>
          {index > 0 && <wbr />}
          {word}
        </Fragment>
      ))}
    </AppText>
  );
}
