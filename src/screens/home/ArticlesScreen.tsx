import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function ArticlesScreen(_props: ScreenProps<'Articles'>) {
  return <View />;
}
