import { Fragment, type ReactNode } from 'react';
import { EmptyNote } from '@/components/common';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { useMember } from '@/stores/session';

/** Shows a guest the sign-in prompt instead. For another member its children start afresh. */
export function MembersOnly({ children }: { children: ReactNode }) {
  const { t } = useTexts();
  const member = useMember();
  if (member) return <Fragment key={member.id}>{children}</Fragment>;
  return (
    <EmptyNote
      icon="person"
      title={t('auth.prompt')}
      message={t('auth.lead')}
      action={{ label: t('auth.promptAction'), onPress: () => openScreen('SignIn') }}
    />
  );
}
