import type { Bilingual } from '@domain/vocabulary';
import type { Runtime } from '../db/runtime';
import { readSiteValue, writeSiteValue } from '../db/siteValues';

export interface SampleAccount {
  label: Bilingual;
  email: string;
  password: string;
}

const KEY = 'sampleAccounts';

export const offerSampleAccounts = ({ db }: Runtime, accounts: SampleAccount[]) =>
  writeSiteValue(db, KEY, { accounts });

/** Only the demo has any. */
export async function sampleAccounts({ db, settings }: Runtime): Promise<SampleAccount[]> {
  if (!settings.isDemo) return [];
  return (await readSiteValue<{ accounts: SampleAccount[] }>(db, KEY))?.accounts ?? [];
}
