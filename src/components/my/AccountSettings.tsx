import { useState } from 'react';
import { tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useKnownEntries } from '@/hooks/useEntries';
import { useAccount, useAccountDeletion, useVerificationMail } from '@/hooks/useMyPages';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { useFormats } from '@/i18n/formats';
import { refreshRoutes } from '@/services/apiQueries';
import { openScreen } from '@/services/navigation';
import { leaveDevice } from '@/stores/account';
import { useSession, type Identity } from '@/stores/session';
import { hasStatus } from '@/types/callError';
import { owedOnLeaving } from '@/utils/entryMoney';
import { ConfirmDialog, FactRow, LinkRow, NoticeBanner, RowGroup, useToasts } from '../common';

export function AccountStatus({ member }: { member: Identity }) {
  const { t } = useTexts();
  const format = useFormats();
  const toasts = useToasts();
  const account = useAccount().data;
  const isExpired = useSession((session) => session.isExpired);
  const mail = useVerificationMail();

  function resend() {
    if (mail.isPending) return;
    mail.mutate(undefined, {
      onSuccess: () => toasts.confirm(t('my.settings.resent')),
      onError: (error) => toasts.fail(failureLine(error)),
    });
  }

  return (
    <>
      {account?.emailVerified === false && (
        <NoticeBanner
          tone="warning"
          icon="mail-unread"
          title={t('my.settings.unverified')}
          message={t('my.settings.unverifiedHint')}
          action={{ label: t('my.settings.resend'), onPress: resend }}
        />
      )}
      <RowGroup>
        <FactRow
          label={t('my.settings.link')}
          value={t(isExpired ? 'my.settings.linkExpired' : 'my.settings.linked')}
        />
        {account && (
          <FactRow label={t('my.settings.linkedOn')} value={format.date(tokyoDate(account.linkedAt))} />
        )}
        <FactRow label={t('my.settings.email')} value={member.email} />
        {account?.emailVerified && (
          <FactRow label={t('my.settings.verification')} value={t('my.settings.verified')} />
        )}
        {isExpired && <LinkRow icon="log-in" label={t('auth.signIn')} onPress={() => openScreen('SignIn')} />}
      </RowGroup>
    </>
  );
}

export function AccountExits() {
  const { t } = useTexts();
  const toasts = useToasts();
  const format = useFormats();
  const entries = useKnownEntries();
  const owedYen = useClock((now) => owedOnLeaving(entries, now));
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const deletion = useAccountDeletion(() => {
    toasts.confirm(t('my.settings.deleted'));
    openScreen('My');
  });

  function close() {
    setAsking(undefined);
    deletion.reset();
  }

  function signOut() {
    void leaveDevice();
    openScreen('My');
  }

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="log-out"
          tone="neutral"
          label={t('my.settings.signOut')}
          onPress={() => setAsking('signOut')}
        />
        <LinkRow
          icon="trash"
          tone="error"
          label={t('my.settings.delete')}
          onPress={() => {
            // What is owed may have changed since the entries were last fetched.
            void refreshRoutes('/me/entries');
            setAsking('delete');
          }}
        />
      </RowGroup>
      <ConfirmDialog
        visible={asking === 'signOut'}
        title={t('my.settings.signOutTitle')}
        message={t('my.settings.signOutMessage')}
        confirmLabel={t('my.settings.signOutConfirm')}
        onConfirm={signOut}
        onCancel={close}
      />
      <ConfirmDialog
        destructive
        visible={asking === 'delete'}
        title={t('my.settings.deleteTitle')}
        message={[
          owedYen > 0 && t('money.refund.onLeaving', { sum: format.yen(owedYen) }),
          t('my.settings.deleteMessage'),
        ]
          .filter(Boolean)
          .join('\n\n')}
        confirmLabel={t('my.settings.deleteConfirm')}
        busy={deletion.isPending}
        error={deletion.error && failureLine(deletion.error)}
        // A 401 opens Sign-in, which the dialog would cover.
        onConfirm={() => deletion.mutate(undefined, { onError: (error) => hasStatus(error, 401) && close() })}
        onCancel={close}
      />
    </>
  );
}
