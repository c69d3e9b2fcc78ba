import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function UpcomingScreen(_props: ScreenProps<'Upcoming'>) {
  return <View />;
}
