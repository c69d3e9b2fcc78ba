import type { ComponentProps } from 'react';
import type { RunEvent } from '@domain/schemas/event';
import { useEventClip } from '@/hooks/useFollowing';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { useFormats } from '@/i18n/formats';
import { haptics } from '@/services/haptics';
import { IconButton, useToasts } from '../common';

interface EventClipButtonProps extends Pick<ComponentProps<typeof IconButton>, 'size' | 'filled'> {
  event: RunEvent;
}

export function EventClipButton({ event, ...look }: EventClipButtonProps) {
  const { t } = useTexts();
  const format = useFormats();
  const toasts = useToasts();
  const { isOn, set } = useEventClip(event.id, (error) => toasts.fail(failureLine(error)));

  function toggle() {
    haptics.tap();
    set(!isOn);
    if (isOn) toasts.offerUndo(t('my.clips.removed'), () => set(true));
  }

  return (
    <IconButton
      {...look}
      icon={isOn ? 'bookmark' : 'bookmark-outline'}
      label={t('my.clips.toggle', { name: format.title(event) })}
      checked={isOn}
      onPress={toggle}
    />
  );
}
