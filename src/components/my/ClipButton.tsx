import type { ComponentProps } from 'react';
import type { Race } from '@domain/schemas/race';
import { useIsClipped } from '@/hooks/useClips';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { haptics } from '@/services/haptics';
import { clipRace, clipStateOf, unclipRace } from '@/stores/clips';
import { IconButton, useToasts } from '../common';

interface ClipButtonProps extends Pick<ComponentProps<typeof IconButton>, 'size' | 'filled'> {
  race: Race;
}

export function ClipButton({ race, ...look }: ClipButtonProps) {
  const { t } = useTexts();
  const format = useFormats();
  const isClipped = useIsClipped(race.id);
  const toasts = useToasts();

  function toggle() {
    haptics.tap();
    if (!isClipped) return clipRace(race);
    const clip = clipStateOf(race.id);
    const undo = unclipRace(race);
    // Another tap would bring back a plain clip, but not its mark or its note.
    if (clip?.mark || clip?.note) toasts.offerUndo(t('my.clips.removed'), undo);
  }

  return (
    <IconButton
      {...look}
      icon={isClipped ? 'bookmark' : 'bookmark-outline'}
      label={t('my.clips.toggle', { name: format.name(race) })}
      checked={isClipped}
      onPress={toggle}
    />
  );
}
