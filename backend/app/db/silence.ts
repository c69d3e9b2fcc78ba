// A PostgreSQL that is frozen or cut off closes no connection, so its queries would wait for ever. A time limit on
// each would also cut off the long ones of an import or a draw. Instead, while one is slow, the server is asked
// whether it is there.
import type pg from 'pg';
import type { Log } from '../core/log';

const TICK_MS = 1000;
/** Counted in ticks and not by the clock, so that a busy spell of our own is not taken for the server's silence. */
const SILENT_TICKS = 5;

/** Ends every connection of a server that has stopped answering, which fails their queries. Returns the way to stop. */
export function watchForSilence(pools: pg.Pool[], probes: pg.Pool, log: Log): () => void {
  const open = new Set<pg.PoolClient>();
  const lentAtTick = new Map<pg.PoolClient, number>();
  let tick = 0;
  let askedAtTick: number | undefined;
  let isAsking = false;

  for (const pool of [...pools, probes]) {
    pool.on('acquire', (client) => open.add(client));
    pool.on('remove', (client) => open.delete(client));
  }
  for (const pool of pools) {
    pool.on('acquire', (client) => lentAtTick.set(client, tick));
    pool.on('release', (_error, client) => lentAtTick.delete(client));
  }

  async function ask(): Promise<void> {
    isAsking = true;
    askedAtTick ??= tick;
    // A refusal, such as for too many connections, is an answer too.
    const hasAnswered = await probes.query('select').then(
      () => true,
      (error: Error) => 'severity' in error,
    );
    if (hasAnswered) askedAtTick = undefined;
    isAsking = false;
  }

  const timer = setInterval(() => {
    tick += 1;
    if (![...lentAtTick.values()].some((since) => tick - since > 1)) askedAtTick = undefined;
    else if (tick - (askedAtTick ?? tick) >= SILENT_TICKS) {
      log.error('the database has stopped answering');
      askedAtTick = undefined;
      for (const client of open) client.connection.stream.destroy();
    } else if (!isAsking) void ask();
  }, TICK_MS).unref();
  return () => clearInterval(timer);
}
