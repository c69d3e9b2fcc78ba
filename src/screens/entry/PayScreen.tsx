import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function PayScreen(_props: ScreenProps<'Pay'>) {
  return <View />;
}
