import { StyleSheet } from 'react-native';
import { titleWords } from '@/utils/titleWords';
import { AppText, type AppTextProps } from './AppText';
import { css } from './domStyle';

export function ListingTitle({ children, style, ...text }: AppTextProps & { children: string }) {
  const words = /[ぁ-ヿ一-鿿]/.test(children) ? titleWords(children) : [children];
  return (
    <AppText {...text} style={[style, styles.betweenWords]}>
      {words.flatMap((word, index) => (index > 0 ? [<wbr key={index} />, word] : word))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  betweenWords: css({ wordBreak: 'keep-all', overflowWrap: 'anywhere' }),
});
