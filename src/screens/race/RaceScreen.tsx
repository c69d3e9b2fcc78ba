import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function RaceScreen(_props: ScreenProps<'Race'>) {
  return <View />;
}
