import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function TeamScreen(_props: ScreenProps<'Team'>) {
  return <View />;
}
