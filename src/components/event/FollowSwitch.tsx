import type { Followed } from '@domain/schemas/following';
import { useFollow } from '@/hooks/useFollowing';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { SwitchRow, useToasts } from '../common';

export function FollowSwitch({ organiser, series }: Omit<Followed, 'id'>) {
  const { t } = useTexts();
  const toasts = useToasts();
  const { isOn, set } = useFollow({ organiser, series }, (error) => toasts.fail(failureLine(error)));
  const name = series ?? organiser ?? '';

  function change(follows: boolean) {
    set(follows);
    if (!follows) toasts.offerUndo(t('event.follow.stopped', { name }), () => set(true));
  }

  return (
    <SwitchRow
      icon={series ? 'repeat' : 'people'}
      label={t('event.follow.toggle', { name })}
      detail={
        series ? t('event.follow.series') + (organiser ? ` (${organiser})` : '') : t('event.follow.organiser')
      }
      checked={isOn}
      onChange={change}
    />
  );
}
