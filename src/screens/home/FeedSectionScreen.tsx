import { useLayoutEffect } from 'react';
import { ScreenFrame } from '@/components/common';
import { AllPicks, RacesByDay } from '@/components/home/SectionLists';
import { useTexts } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';

export function FeedSectionScreen({ navigation, route }: ScreenProps<'FeedSection'>) {
  const { section } = route.params;
  const title = useTexts().t(`home.section.${section}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <ScreenFrame scrolls={false}>
      {section === 'picks' ? <AllPicks /> : <RacesByDay section={section} />}
    </ScreenFrame>
  );
}
