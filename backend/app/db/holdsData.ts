import type { Database } from './database';
import { users } from './tables/accounts';
import { catalogueChanges } from './tables/catalogue';

/** False for a new site, which has neither accounts nor listings. */
export const holdsData = async (db: Database): Promise<boolean> =>
  (await db.$count(users)) + (await db.$count(catalogueChanges)) > 0;
