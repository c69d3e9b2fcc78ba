import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function FeedSectionScreen(_props: ScreenProps<'FeedSection'>) {
  return <View />;
}
