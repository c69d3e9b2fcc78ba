import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useClock } from '@/hooks/useClock';
import type { Sending } from '@/hooks/useEntrySending';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { hasStatus, isDefiniteRefusal } from '@/types/callError';
import { NoticeBanner } from '../common';

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

interface SendingNoticeProps {
  sending: Sending;
  /** A submission has had no verdict, perhaps before a restart. */
  isInDoubt: boolean;
  onStop: () => void;
  /** Which distance a refusal is about, where the form has several. */
  subject?: string;
  /** Offered after "Full", where there is a waiting list. */
  onWait?: () => void;
}

/** How the submission stands, beside the button that sent it. */
export function SendingNotice({ sending, isInDoubt, onStop, subject, onWait }: SendingNoticeProps) {
  const { t } = useTexts();
  const isTyping = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  const seconds = useClock((now) =>
    sending.step === 'waiting' ? Math.max(1, Math.ceil((sending.until - now) / 1000)) : 0,
  );

  if (sending.step === 'waiting') {
    return (
      <NoticeBanner
        tone="warning"
        icon="hourglass"
        title={t(hasStatus(sending.error, 429, 503) ? 'entry.sending.busy' : 'entry.sending.silent')}
        message={t('entry.sending.againIn', { seconds })}
        action={{ label: t('entry.sending.stop'), onPress: onStop }}
      />
    );
  }
  // Above a keyboard, it would leave a small phone no room for the field.
  if (isTyping) return null;
  const doubt = { title: t('entry.sending.unconfirmed'), message: t('entry.sending.tryAgain') };
  if (sending.step !== 'failed')
    return sending.step === 'idle' && isInDoubt ? <NoticeBanner tone="warning" {...doubt} /> : null;

  const cause = failureLine(sending.error);
  if (isDefiniteRefusal(sending.error)) {
    const mayWait = onWait && hasStatus(sending.error, 409) && sending.error.code === 'full';
    return (
      <NoticeBanner
        tone="error"
        title={cause}
        message={[subject, mayWait && t('form.full.offer')].filter(Boolean).join('\n')}
        action={mayWait ? { label: t('form.full.join'), onPress: onWait } : undefined}
      />
    );
  }
  return <NoticeBanner tone="error" title={doubt.title} message={`${cause}\n${t('entry.sending.kept')}`} />;
}
