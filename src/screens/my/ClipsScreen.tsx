import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function ClipsScreen(_props: ScreenProps<'Clips'>) {
  return <View />;
}
