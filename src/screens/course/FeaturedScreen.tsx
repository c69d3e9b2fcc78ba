import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function FeaturedScreen(_props: ScreenProps<'Featured'>) {
  return <View />;
}
