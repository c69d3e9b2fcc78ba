import type { Companion } from '@domain/schemas/companion';
import { callApi } from './api';
import { refreshRoutes, wholeListQuery } from './apiQueries';
import { queryClient } from './queryCache';

export const companionsQuery = (quiet = false) => wholeListQuery('/me/companions', { keep: 'always', quiet });

async function showAtOnce(change: (known: Companion[]) => Companion[]): Promise<void> {
  const { queryKey } = companionsQuery();
  // A list still on its way was read before the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (known) => known && change(known));
  void refreshRoutes('/me/companions');
}

export async function saveCompanion({ quiet, ...body }: Companion & { quiet?: boolean }): Promise<void> {
  const saved = await callApi('PUT', '/me/companions', { body, quiet });
  await showAtOnce((known) =>
    known.some(({ id }) => id === saved.id)
      ? known.map((each) => (each.id === saved.id ? saved : each))
      : [...known, saved],
  );
}

export async function removeCompanion(id: string): Promise<void> {
  await callApi('DELETE', '/me/companions', { query: { id } });
  await showAtOnce((known) => known.filter((each) => each.id !== id));
}
