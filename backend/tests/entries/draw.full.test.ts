// Real server processes, which draw as they start.
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { setResultTime, stageLottery } from '../../../bench/draw/lottery';
import { onSite } from '../../../bench/rush/opening';
import { scratchEnvironment, serverForTest } from '../operations/scratch';

test('a draw that is killed midway leaves nothing, and two processes then make it exactly once', async () => {
  const env = await scratchEnvironment();
  await onSite(env, async (site) => {
    const one = async (query) => (await site.db.execute(query)).rows[0];
    const outcome = () =>
      one(sql`
        select count(*) filter (where status = 'applied')::int as applied,
          count(*) filter (where status = 'pending_payment')::int as won,
          (select sum(held)::int from place_counts) as held,
          (select count(*)::int from notices where facts ->> 'kind' in ('won', 'lost')) as told
        from entries`);
    const { roundId } = await stageLottery(site, { applications: 3000, places: 400 });
    const drawAt = async ({ url }) => (await fetch(`${url}/api/v1/rounds/${roundId}/draw`)).json();
    const doomed = await serverForTest(env);
    const { seedHash } = await drawAt(doomed);

    // The draw's last write has to wait for this row, so the kill comes with every outcome written and none committed.
    await site.db.transaction(async (tx) => {
      await tx.execute(sql`select from draws for update`);
      await setResultTime(site, roundId, Date.now());
      const isWaiting = sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and query like 'update "draws"%'`;
      await vi.waitUntil(() => one(isWaiting), { timeout: 100_000 });
      await doomed.stop('SIGKILL');
    });
    expect(await outcome()).toEqual({ applied: 3000, won: 0, held: 0, told: 0 });

    const servers = await Promise.all([serverForTest(env), serverForTest(env)]);
    await vi.waitUntil(async () => (await drawAt(servers[0])).seed, { timeout: 100_000, interval: 200 });
    expect(await drawAt(servers[1])).toMatchObject({ seedHash, order: { length: 3000 } });
    await Promise.all(servers.map((server) => server.stop()));
    expect(await outcome()).toEqual({ applied: 0, won: 400, held: 400, told: 3000 });
  });
}, 400_000);
