import type { ComponentProps } from 'react';
import type { Race } from '@domain/schemas/race';
import { useIsClipped } from '@/hooks/useClips';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { haptics } from '@/services/haptics';
import { clipRace, unclipRace } from '@/stores/clips';
import { IconButton } from '../common';

interface ClipButtonProps extends Pick<ComponentProps<typeof IconButton>, 'size' | 'filled'> {
  race: Race;
}

export function ClipButton({ race, ...look }: ClipButtonProps) {
  const { t } = useTexts();
  const format = useFormats();
  const isClipped = useIsClipped(race.id);
  return (
    <IconButton
      {...look}
      icon={isClipped ? 'bookmark' : 'bookmark-outline'}
      label={t('my.clips.toggle', { name: format.name(race) })}
      checked={isClipped}
      onPress={() => {
        haptics.tap();
        (isClipped ? unclipRace : clipRace)(race);
      }}
    />
  );
}
