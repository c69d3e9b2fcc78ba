import { afterAll, expect, test } from 'vitest';
import { createLog } from '@backend/core/log';
import { createMailer } from '@backend/core/mail';
import { readSettings } from '@backend/core/settings';
import { startSmtpServer } from '../notices/smtpServer';
import { siteUnderTest } from '../testSite';
import { aNewcomer, theApp } from './app';

const smtp = await startSmtpServer();
afterAll(smtp.close);

const context = siteUnderTest({
  smtpUrl: `smtp://${smtp.host}`,
  mailFrom: 'desk@races.example',
  logLevel: 'silent',
});

test('mail goes to the SMTP server', async () => {
  const member = aNewcomer();
  await theApp(context).signUp(member);
  await expect
    .poll(() => smtp.received, { timeout: 10_000 })
    .toEqual([
      {
        from: 'desk@races.example',
        to: member.email,
        source: expect.stringContaining('Subject: Verify your address for Race Entry'),
      },
    ]);
});

test('while it refuses, signing up works, asking for the mail says so, and the allowance is not used up', async () => {
  smtp.mood = 'refusing';
  const as = await theApp(context).signUp(aNewcomer());
  const ask = () => context.api('POST /me/verification-mail', { as });
  for (let count = 0; count < 7; count += 1) {
    expect(await ask()).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  }

  smtp.mood = 'taking';
  const statuses = [];
  for (let count = 0; count < 6; count += 1) statuses.push((await ask()).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('a server that offers no STARTTLS is never given the password', async () => {
  const settings = readSettings({ SMTP_URL: `smtp://desk:hunter2@${smtp.host}` });
  const mailer = createMailer(settings, createLog('silent'));
  const failure = await mailer.send({ to: 'runner@example.com', subject: 'Hello', text: 'Hello' });
  mailer.close();

  expect(failure?.fault).toBe('no_tls');
  expect(smtp.passwords).toEqual([]);
});
