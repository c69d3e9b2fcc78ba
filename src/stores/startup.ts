import { translator } from '@/i18n';
import { startCrashReports } from '@/services/crashReports';
import { deviceStorage } from '@/services/deviceStorage';
import { onForeground } from '@/services/foreground';
import { emptyKeychainOnFirstRun } from '@/services/keychain';
import { onReconnect, watchNetwork } from '@/services/network';
import { sendRevocations } from '@/services/portalTokens';
import { queryClient } from '@/services/queryCache';
import { restoreClockOffset } from '@/services/serverClock';
import { restoreQueries } from '@/services/storedQueries';
import { restoreStores } from './defineStore';
import { preferredLanguage, usePreferences } from './preferences';
import { followOtherTabs, resumeSession } from './session';

type Stop = () => void;

function followLanguage(): Stop {
  void translator.changeLanguage(preferredLanguage());
  return usePreferences.subscribe(({ language }, before) => {
    if (language === before.language) return;
    void translator.changeLanguage(preferredLanguage());
    // Some of the backend's text comes in the language asked for.
    void queryClient.invalidateQueries();
  });
}

async function start(): Promise<Stop[]> {
  startCrashReports();
  await deviceStorage.load();
  await emptyKeychainOnFirstRun();
  restoreClockOffset();
  restoreStores();
  const stopStoringQueries = await restoreQueries();
  resumeSession();
  void sendRevocations();
  return [
    stopStoringQueries,
    followLanguage(),
    followOtherTabs(),
    watchNetwork(),
    onReconnect(sendRevocations),
    onForeground(sendRevocations),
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
