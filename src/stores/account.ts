import { callApi } from '@/services/api';
import { sendAndConfirm } from '@/services/lostReplies';
import { forgetDeletedAccount, isAccountDeleted, useDeletedAccount } from './deletedAccount';
import { withdrawReminders } from './reminders';
import { signOut, useSession } from './session';

export const leaveDevice = () => signOut(withdrawReminders());

export async function eraseAccount(): Promise<void> {
  const id = useSession.getState().member?.id;
  if (!id) return;
  try {
    await sendAndConfirm(
      () => callApi('DELETE', '/me').then(() => true),
      async () => (await isAccountDeleted(id)) || undefined,
    );
  } catch (error) {
    // An earlier attempt had gone through, so this one was refused and the account forgotten.
    if (useDeletedAccount.getState().id !== id) throw error;
  }
  await forgetDeletedAccount(id);
}
