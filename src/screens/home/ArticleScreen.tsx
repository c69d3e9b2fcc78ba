import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function ArticleScreen(_props: ScreenProps<'Article'>) {
  return <View />;
}
