import { apiPath } from '@/services/api';
import { askBackend, jsonOf } from '@/services/http';
import type { ReplyOf } from '@/types/api';
import { defineStore } from './defineStore';
import { erasePersonalData, membersWithPersonalData } from './personalStore';
import { signOut, useSession } from './session';

const ROUTE = '/deleted-accounts/{id}';

/** The last account that this run found to be deleted. */
export const useDeletedAccount = defineStore({ id: null as string | null });

/** Asked without a token, which a deleted account no longer has. */
export async function isAccountDeleted(id: string): Promise<boolean> {
  const reply = await askBackend(apiPath(ROUTE, { params: { id } }), { method: 'GET' });
  return jsonOf<ReplyOf<'GET', typeof ROUTE>>(reply).isDeleted;
}

/** Leaves nothing of the account on the device, not even what a sign-out keeps for the next sign-in. */
export async function forgetDeletedAccount(id: string): Promise<void> {
  const signingOut = useSession.getState().member?.id === id ? signOut() : undefined;
  erasePersonalData(id);
  useDeletedAccount.setState({ id });
  await signingOut;
}

/** For members who signed out here, and deleted their account on another device. */
export async function forgetAccountsDeletedElsewhere(): Promise<void> {
  for (const id of membersWithPersonalData())
    if (id !== useSession.getState().member?.id && (await isAccountDeleted(id).catch(() => false)))
      erasePersonalData(id);
}
