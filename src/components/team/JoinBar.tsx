import { tokyoDate } from '@domain/time';
import type { TeamJoining } from '@/hooks/useTeamRequest';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { useFormats } from '@/i18n/formats';
import { AppText, NoticeBanner, PillButton } from '../common';
import { LeaveTeam } from './LeaveTeam';

export function JoinBar({ request, send, isSending, error }: TeamJoining) {
  const { t } = useTexts();
  const format = useFormats();
  if (request?.status === 'accepted')
    return (
      <>
        <NoticeBanner tone="success" title={t('team.status.accepted')} />
        <LeaveTeam request={request} />
      </>
    );

  const isWaiting = request?.status === 'requested';
  const note = isWaiting
    ? t('team.requestedOn', { date: format.day(tokyoDate(request.createdAt)) })
    : t(request ? 'team.status.declined' : 'team.shares');
  return (
    <>
      {!!error && !isWaiting && <NoticeBanner tone="error" message={failureLine(error)} />}
      <AppText aria-live="polite" variant="small" color="textSecond" centered>
        {note}
      </AppText>
      <PillButton
        size="large"
        kind={isWaiting ? 'pending' : 'primary'}
        icon={isWaiting ? 'time-outline' : 'person-add-outline'}
        label={t(isWaiting ? 'team.status.requested' : request ? 'team.joinAgain' : 'team.join')}
        disabled={isWaiting}
        busy={isSending}
        onPress={send}
      />
      {isWaiting && <LeaveTeam request={request} />}
    </>
  );
}
