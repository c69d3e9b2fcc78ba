import { useMutation } from '@tanstack/react-query';
import type { Entry, EntryPatch } from '@domain/schemas/entry';
import { callApi } from '@/services/api';
import { refreshRoutes } from '@/services/apiQueries';
import { passQuery } from '@/services/passes';
import { queryClient } from '@/services/queryCache';
import { changeEntry } from '@/stores/entryChanges';

const changesTo = ({ history }: Entry) => history.filter(({ kind }) => kind === 'changed').length;

export const useAmendEntry = (entry: Entry) =>
  useMutation({
    mutationFn: (body: EntryPatch) =>
      changeEntry(
        entry.id,
        () => callApi('PATCH', '/entries/{id}', { params: { id: entry.id }, body }),
        (now) => changesTo(now) > changesTo(entry),
      ),
    // A mended name changes the initials on a pass.
    onSuccess: ({ id, hasPass }) => void (hasPass && queryClient.prefetchQuery(passQuery(id, true))),
    // Places, stock or fees are not what the form showed.
    onError: () => void refreshRoutes('/races/{id}'),
  });
