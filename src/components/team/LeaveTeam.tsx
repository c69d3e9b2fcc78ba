import { useState } from 'react';
import type { TeamRequest } from '@domain/schemas/member';
import { useLeavingTeam } from '@/hooks/useTeamRequest';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { hasStatus } from '@/types/callError';
import { ConfirmDialog, PillButton, useToasts } from '../common';

/** Withdraws a request, leaves the team, or clears a refusal from the list. */
export function LeaveTeam({ request: { teamId, status } }: { request: TeamRequest }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const [isAsking, setAsking] = useState(false);
  const leaving = useLeavingTeam(teamId);
  const texts = `team.leave.${status}` as const;

  function close() {
    setAsking(false);
    leaving.reset();
  }

  // A 401 opens Sign-in, which the dialog would cover.
  const leave = () =>
    leaving.mutateAsync().then(
      () => toasts.confirm(t(`${texts}.done`)),
      (error: unknown) => hasStatus(error, 401) && close(),
    );

  return (
    <>
      <PillButton kind="quiet" size="small" label={t(`${texts}.action`)} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t(`${texts}.title`)}
        message={t('team.mayAskAgain')}
        confirmLabel={t(`${texts}.confirm`)}
        cancelLabel={t('common.back')}
        busy={leaving.isPending}
        error={leaving.error && failureLine(leaving.error)}
        onConfirm={leave}
        onCancel={close}
      />
    </>
  );
}
