import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function SearchScreen(_props: ScreenProps<'Search'>) {
  return <View />;
}
