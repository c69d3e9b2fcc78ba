import { useMutation } from '@tanstack/react-query';
import { isEntered } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { callApi } from '@/services/api';
import { changeEntry } from '@/stores/entryChanges';
import { dropDraftsOf } from '@/stores/entryDrafts';

type Address = { params: { id: string } };

/** Each with how to tell that it was made, should its reply be lost. */
const CHANGES = {
  cancel: {
    send: (address: Address) => callApi('POST', '/entries/{id}/cancel', address),
    isMade: ({ status }: Entry) => status === 'cancelled',
  },
  accept: {
    send: (address: Address) => callApi('POST', '/entries/{id}/accept', address),
    isMade: ({ status }: Entry) => isEntered(status),
  },
  release: {
    send: (address: Address) => callApi('POST', '/entries/{id}/release', address),
    isMade: ({ releasedAt }: Entry) => releasedAt !== null,
  },
  takeBack: {
    send: (address: Address) => callApi('DELETE', '/entries/{id}/release', address),
    isMade: ({ status, releasedAt }: Entry) => status === 'paid' && releasedAt === null,
  },
};

export type EntryChange = keyof typeof CHANGES;

/** `onDone` is called even where the change has taken its own button off the screen. */
export const useEntryChange = (change: EntryChange, onDone?: () => void) =>
  useMutation({
    mutationFn: ({ id }: Entry) =>
      changeEntry(id, () => CHANGES[change].send({ params: { id } }), CHANGES[change].isMade),
    onSuccess(entry) {
      // A submission whose reply was lost leaves its draft behind.
      if (change === 'cancel') dropDraftsOf(entry);
      onDone?.();
    },
  });
