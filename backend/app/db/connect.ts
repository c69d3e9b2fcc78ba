import type { Log } from '../core/log';
import { OperatorError, type Settings } from '../core/settings';
import type { Connection } from './database';
import { connectEmbedded } from './embedded';
import { connectInMemory } from './inMemory';
import { connectPostgres } from './postgres';
import { settleSiteValue } from './siteValues';

/** Raised by a migration that older releases could not work with. */
export const DATABASE_FORMAT = 2;

function connectTo({ databaseUrl, dataDir }: Settings, log: Log): Promise<Connection> {
  if (databaseUrl) return connectPostgres(databaseUrl, log);
  return dataDir === null ? connectInMemory() : connectEmbedded(dataDir);
}

/** Opens the database that the settings name, and migrates it. */
export async function connect(settings: Settings, log: Log): Promise<Connection> {
  const connection = await connectTo(settings, log);
  const { version } = await settleSiteValue(connection.db, 'format', { version: DATABASE_FORMAT });
  if (version > DATABASE_FORMAT) {
    await connection.close();
    throw new OperatorError(`The database has format ${version}, from a newer release. Upgrade race-entry.`);
  }
  return connection;
}
