import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function EntryScreen(_props: ScreenProps<'Entry'>) {
  return <View />;
}
