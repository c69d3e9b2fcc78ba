import { pushGateway } from '@/services/pushGateway';
import type { NotificationPermission } from '@/types/notifier';
import { isFlag } from '@/utils/shapes';
import { defineStore } from './defineStore';

export const usePermission = defineStore<{ permission: NotificationPermission | null }>({ permission: null });

const usePrompting = defineStore({ hasAsked: false }, 'device/notificationPrompt', { hasAsked: isFlag });

export async function readPermission(): Promise<NotificationPermission> {
  const reported = await pushGateway.permission().catch(() => 'denied' as const);
  // Android would ask a second time. A runner who said no is pointed to the system's settings instead.
  const wasRefused = reported === 'askable' && usePrompting.getState().hasAsked && !!pushGateway.openSettings;
  const permission = wasRefused ? 'denied' : reported;
  if (permission !== usePermission.getState().permission) usePermission.setState({ permission });
  return permission;
}

export async function askPermission(): Promise<void> {
  if ((await readPermission()) !== 'askable') return;
  usePrompting.setState({ hasAsked: true });
  await pushGateway.askPermission().catch(() => undefined);
  await readPermission();
}

export async function askPermissionOnce(): Promise<void> {
  if (!usePrompting.getState().hasAsked) await askPermission();
}
