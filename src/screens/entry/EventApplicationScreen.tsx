import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function EventApplicationScreen(_props: ScreenProps<'EventApplication'>) {
  return <View />;
}
