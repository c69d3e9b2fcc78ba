import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function RecordScreen(_props: ScreenProps<'Record'>) {
  return <View />;
}
