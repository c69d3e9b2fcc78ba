import { View } from 'react-native';
import type { ScreenProps } from '@/types/navigation';

export function SavedCoursesScreen(_props: ScreenProps<'SavedCourses'>) {
  return <View />;
}
