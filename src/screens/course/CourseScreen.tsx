import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function CourseScreen(_props: ScreenProps<'Course'>) {
  return <View />;
}
