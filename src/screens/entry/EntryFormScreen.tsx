import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function EntryFormScreen(_props: ScreenProps<'EntryForm'>) {
  return <View />;
}
