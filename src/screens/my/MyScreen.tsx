import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function MyScreen(_props: ScreenProps<'My'>) {
  return <View />;
}
