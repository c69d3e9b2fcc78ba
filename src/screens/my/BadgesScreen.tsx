import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function BadgesScreen(_props: ScreenProps<'Badges'>) {
  return <View />;
}
