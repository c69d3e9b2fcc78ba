import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { syncMember } from './memberSync';
import { startUp } from './startup';

const TASK = 'member-sync';
/** The system treats it as the least time between two runs, and may run the task seldom or never. */
const INTERVAL_MIN = 180;

// The system may start the app for this alone, with nothing drawn, so it is defined as the module loads.
defineTask(TASK, async () => {
  await startUp();
  await syncMember();
  return BackgroundTaskResult.Success;
});

export function scheduleBackgroundSync(): void {
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MIN }).catch(() => undefined);
}
