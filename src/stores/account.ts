import { callApi } from '@/services/api';
import { withdrawReminders } from './reminders';
import { signOut } from './session';

export const leaveDevice = () => signOut(withdrawReminders());

export async function eraseAccount(): Promise<void> {
  await callApi('DELETE', '/me');
  await signOut();
}
