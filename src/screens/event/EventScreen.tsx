import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function EventScreen(_props: ScreenProps<'Event'>) {
  return <View />;
}
