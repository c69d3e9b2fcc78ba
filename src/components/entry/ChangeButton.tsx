import { useState, type PropsWithChildren } from 'react';
import type { Entry } from '@domain/schemas/entry';
import { useEntryChange, type EntryChange } from '@/hooks/useEntryChange';
import { failureLine } from '@/i18n/failureTexts';
import { hasStatus } from '@/types/callError';
import { Column, ConfirmDialog, PillButton, useToasts } from '../common';

interface ChangeButtonProps {
  entry: Entry;
  change: EntryChange;
  label: string;
  question: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** The toast once it is done. */
  done: string;
}

/** Changes an entry after asking. Children stand under the button. */
export function ChangeButton({
  entry,
  change,
  label,
  question,
  done,
  children,
  ...dialog
}: PropsWithChildren<ChangeButtonProps>) {
  const toasts = useToasts();
  const [isAsking, setAsking] = useState(false);
  const { mutate, reset, isPending, error } = useEntryChange(change, () => {
    setAsking(false);
    toasts.confirm(done);
  });
  const isFinal = change === 'cancel';

  function close() {
    setAsking(false);
    reset();
  }
  return (
    <Column gap="sm">
      <PillButton kind={isFinal ? 'danger' : 'secondary'} label={label} onPress={() => setAsking(true)} />
      {children}
      <ConfirmDialog
        destructive={isFinal}
        visible={isAsking}
        title={question}
        {...dialog}
        busy={isPending}
        error={error && failureLine(error)}
        // The dialog would hide the Sign-in that a 401 opens.
        onConfirm={() => mutate(entry, { onError: (failure) => hasStatus(failure, 401) && close() })}
        onCancel={close}
      />
    </Column>
  );
}
