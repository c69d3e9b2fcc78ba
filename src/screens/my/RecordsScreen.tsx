import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function RecordsScreen(_props: ScreenProps<'Records'>) {
  return <View />;
}
