import { randomBytes } from 'node:crypto';
import type { Clock } from '../core/clock';
import { createLog, type Log } from '../core/log';
import { createMailer, type Mailer } from '../core/mail';
import type { Settings } from '../core/settings';
import { connect } from './connect';
import type { Connection } from './database';
import { settleSiteValue } from './siteValues';

/** What everything above the database is given. */
export interface Runtime extends Connection {
  settings: Settings;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  /** Signs cookies and links. It is kept in the database, so all processes share it and backups hold it. */
  secret: string;
}

export async function openRuntime(settings: Settings, clock: Clock, givenMailer?: Mailer): Promise<Runtime> {
  const log = createLog(settings.logLevel);
  const connection = await connect(settings, log);
  const { secret } = await settleSiteValue(connection.db, 'secret', {
    secret: randomBytes(32).toString('hex'),
  });
  const mailer = givenMailer ?? createMailer(settings, log);
  function close() {
    mailer.close();
    return connection.close();
  }
  return { ...connection, settings, clock, log, mailer, secret, close };
}
