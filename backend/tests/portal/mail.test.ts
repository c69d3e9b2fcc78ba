import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { afterAll, expect, test } from 'vitest';
import { siteUnderTest } from '../testSite';
import { aNewcomer, theApp } from './app';

const received: string[] = [];
let isRefusing = false;

/** Just enough SMTP to take a mail. */
const smtp = createServer((socket) => {
  let isInMail = false;
  socket.write(isRefusing ? '554 closed\r\n' : '220 ready\r\n');
  createInterface(socket).on('line', (line) => {
    received.push(line);
    if (isInMail && line !== '.') return;
    isInMail = line === 'DATA';
    socket.write(isInMail ? '354 go on\r\n' : '250 ok\r\n');
  });
}).listen(0, '127.0.0.1');
await once(smtp, 'listening');
afterAll(() => void smtp.close());

const context = siteUnderTest({
  smtpUrl: `smtp://127.0.0.1:${smtp.address().port}`,
  mailFrom: 'desk@races.example',
  logLevel: 'silent',
});

test('mail goes to the SMTP server', async () => {
  const member = aNewcomer();
  await theApp(context).signUp(member);
  await expect
    .poll(() => received, { timeout: 10_000 })
    .toContain('Subject: Verify your address for Race Entry');
  expect(received).toEqual(
    expect.arrayContaining(['MAIL FROM:<desk@races.example>', `RCPT TO:<${member.email}>`]),
  );
});

test('while it is down, signing up works and asking for the mail says that it failed', async () => {
  isRefusing = true;
  const as = await theApp(context).signUp(aNewcomer());
  const { status, body } = await context.api('POST /me/verification-mail', { as });
  expect({ status, code: body.code }).toEqual({ status: 503, code: 'mail_failed' });
});
