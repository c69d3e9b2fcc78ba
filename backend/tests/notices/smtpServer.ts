import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type Mood = 'taking' | 'refusing' | 'hanging';

/** A real SMTP server on loopback, without STARTTLS, whose mood a test sets. */
export async function startSmtpServer() {
  const state = {
    mood: 'taking' as Mood,
    /** Refused whatever the mood. */
    unknownAddresses: new Set<string>(),
    received: [] as { from: string; to: string; source: string }[],
    hungCount: 0,
    passwords: [] as string[],
  };
  const refusal = (responseCode: number, message: string) =>
    Object.assign(new Error(message), { responseCode });

  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      state.passwords.push(password);
      done(null, { user: username });
    },
    onRcptTo({ address }, _session, done) {
      if (state.unknownAddresses.has(address)) return done(refusal(550, 'No such mailbox'));
      done(state.mood === 'refusing' ? refusal(451, 'Try again later') : undefined);
    },
    async onData(stream, { envelope }, done) {
      const source = await text(stream).catch(() => '');
      if (state.mood === 'hanging') return void (state.hungCount += 1);
      state.received.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, source });
      done();
    },
  });
  // A client that is killed resets its connections.
  server.on('error', () => undefined);
  server.listen(0, '127.0.0.1');
  await once(server.server, 'listening');

  return Object.assign(state, {
    host: `127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
