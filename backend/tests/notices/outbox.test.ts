// Mail through a real SMTP server that refuses, hangs and recovers, from a real process that is killed meanwhile.
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '@backend/core/settings';
import { describeUnsentMail, retryFailedMail, sendOwedMail } from '@backend/services/notices/outbox';
import { writeNotices } from '@backend/services/notices/write';
import { openSite } from '@backend/services/site';
import { MAX_MAIL_ATTEMPTS } from '@domain/notices/retries';
import { HOUR_MS } from '@domain/time';
import { scratchEnvironment, serverForTest } from '../operations/scratch';
import { startSmtpServer } from './smtpServer';

async function setUp() {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const env = { ...(await scratchEnvironment()), SMTP_URL: `smtp://${smtp.host}`, LOG_LEVEL: 'silent' };
  const clock = { ahead: 0, now: () => Date.now() + clock.ahead };
  async function onSite(work) {
    const site = await openSite(readSettings(env), clock);
    return work(site).finally(site.close);
  }
  return { smtp, env, clock, onSite };
}

async function tellMembers(site, count: number) {
  const members = await site.portal.accounts.enrol(count);
  const about = { entryId: null, raceId: null, eventId: null, notice: { kind: 'expired' } };
  await writeNotices(
    site.db,
    members.map(({ id }) => ({ userId: id, ...about })),
    site.clock.now(),
  );
  return members.map(({ email }) => email);
}

test('no mail is lost to a server that refuses, hangs and recovers, with a kill in between', async () => {
  const { smtp, env, clock, onSite } = await setUp();
  const addresses = await onSite(async (site) => {
    const told = await tellMembers(site, 40);
    smtp.mood = 'refusing';
    await sendOwedMail(site);
    expect(await describeUnsentMail(site.db)).toMatchObject([
      { fault: 'refused', count: 16, givenUp: 0, reply: expect.stringContaining('451 Try again later') },
      { fault: null, count: 24 },
    ]);
    return told;
  });

  smtp.mood = 'hanging';
  const server = await serverForTest({ ...env, LOG_LEVEL: 'info' });
  await expect.poll(() => smtp.hungCount, { timeout: 60_000 }).toBeGreaterThan(0);
  await server.stop('SIGKILL');
  expect(smtp.received).toEqual([]);

  smtp.mood = 'taking';
  clock.ahead = HOUR_MS;
  await onSite(async (site) => {
    await Promise.all([sendOwedMail(site), sendOwedMail(site)]);
    expect(await describeUnsentMail(site.db)).toEqual([]);
  });
  expect(smtp.received.map(({ to }) => to).sort()).toEqual(addresses.sort());
});

test('an address that is always refused holds up nobody, is given up in the end, and can be tried again', async () => {
  const { smtp, clock, onSite } = await setUp();
  await onSite(async (site) => {
    const [unknown] = await tellMembers(site, 3);
    smtp.unknownAddresses.add(unknown);
    await sendOwedMail(site);
    expect(smtp.received).toHaveLength(2);

    await site.db.execute(`update notices set mail_attempts = ${MAX_MAIL_ATTEMPTS - 1}`);
    clock.ahead = HOUR_MS;
    await sendOwedMail(site);
    expect(await describeUnsentMail(site.db)).toMatchObject([{ fault: 'refused', count: 1, givenUp: 1 }]);

    smtp.unknownAddresses.clear();
    await retryFailedMail(site);
    await sendOwedMail(site);
    expect(smtp.received.at(-1).to).toBe(unknown);
  });
});
