import { translator } from '@/i18n';
import { startCrashReports } from '@/services/crashReports';
import { deviceStorage, readStored, retryUnsavedRows } from '@/services/deviceStorage';
import { entriesQuery } from '@/services/entries';
import { onForeground } from '@/services/foreground';
import { openKeychain } from '@/services/keychain';
import { onReconnect, watchNetwork } from '@/services/network';
import { sendRevocations } from '@/services/portalTokens';
import { queryClient } from '@/services/queryCache';
import { restoreClockOffset } from '@/services/serverClock';
import { replyRowOf, replyRows, restoreQueries } from '@/services/storedQueries';
import { isEntry, listOf, withFields } from '@/utils/shapes';
import { restoreStores } from './defineStore';
import { forgetAccountsDeletedElsewhere } from './deletedAccount';
import { preferredLanguage, useChosenLanguage } from './preferences';
import { followOtherTabs, resumeSession } from './session';

type Stop = () => void;

function followLanguage(): Stop {
  void translator.changeLanguage(preferredLanguage());
  return useChosenLanguage.subscribe(({ language }, before) => {
    if (language === before.language) return;
    void translator.changeLanguage(preferredLanguage());
    // Some of the backend's text comes in the language asked for.
    void queryClient.invalidateQueries();
  });
}

async function start(): Promise<Stop[]> {
  startCrashReports();
  await deviceStorage.load();
  await openKeychain();
  restoreClockOffset();
  restoreStores();
  const stopStoringQueries = restoreQueries();
  resumeSession();
  void sendRevocations();
  void forgetAccountsDeletedElsewhere();
  return [
    stopStoringQueries,
    followLanguage(),
    followOtherTabs(),
    watchNetwork(),
    onReconnect(sendRevocations),
    onForeground(sendRevocations),
    onForeground(retryUnsavedRows),
  ];
}

let running: Promise<Stop[]> | undefined;

/** Brings back what the device holds, without waiting for the network. A background task awaits it too. */
export async function startUp(): Promise<void> {
  await (running ??= start());
}

export async function shutDown(): Promise<void> {
  const stopping = running;
  running = undefined;
  (await stopping)?.forEach((stop) => stop());
}

/**
 * For after a crash: a damaged reply would cause it again at every launch. Sound entries stay, since offline they
 * are the way to the pass.
 */
export async function discardStoredReplies(): Promise<void> {
  const entriesRow = replyRowOf(entriesQuery().queryKey);
  const areEntriesSound = withFields({ data: listOf(isEntry) })(readStored(entriesRow));
  const suspects = replyRows().filter((row) => row !== entriesRow || !areEntriesSound);
  await Promise.all(suspects.map(deviceStorage.removeItem));
}
