import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function SettingsScreen(_props: ScreenProps<'Settings'>) {
  return <View />;
}
