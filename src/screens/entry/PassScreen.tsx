import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function PassScreen(_props: ScreenProps<'Pass'>) {
  return <View />;
}
