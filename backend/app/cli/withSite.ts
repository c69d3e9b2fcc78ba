import { readSettings, type Settings } from '../core/settings';
import { openSite, type Site } from '../services/site';

/** Opens the site for the length of one command. */
export async function withSite<Result>(
  work: (site: Site) => Promise<Result>,
  settings: Settings = readSettings(process.env),
): Promise<Result> {
  const site = await openSite(settings);
  return work(site).finally(site.close);
}
