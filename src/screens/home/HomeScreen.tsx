import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function HomeScreen(_props: ScreenProps<'Home'>) {
  return <View />;
}
