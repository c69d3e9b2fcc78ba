import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { EmptyNote, type IconName } from '../common';

export function NoCourses(note: { icon: IconName; title: string; message?: string }) {
  const { t } = useTexts();
  const action = { label: t('course.search'), onPress: () => openScreen('Search', { kind: 'courses' }) };
  return <EmptyNote {...note} action={action} />;
}
