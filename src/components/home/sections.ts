import type { Tone } from '@/theme';
import type { FeedSectionName } from '@/types/navigation';
import type { IconName } from '../common';

export type HomeSection = FeedSectionName | 'articles';

export const SECTION_LOOKS: Record<HomeSection, { icon: IconName; tone: Tone }> = {
  opening: { icon: 'alarm', tone: 'info' },
  closing: { icon: 'hourglass', tone: 'brand' },
  picks: { icon: 'star', tone: 'warning' },
  articles: { icon: 'newspaper', tone: 'success' },
};
