import { createTransport } from 'nodemailer';
import type { Log } from './log';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Lets a mailbox drop a mail that was sent twice. */
  messageId?: string;
}

export const MAIL_FAULTS = ['unreachable', 'timed_out', 'no_tls', 'sign_in_refused', 'refused'] as const;
export type MailFault = (typeof MAIL_FAULTS)[number];

export interface MailFailure {
  fault: MailFault;
  reply: string;
}

export interface Mailer {
  /** Never throws: it resolves to why the mail did not go out, or to null. */
  send(mail: Mail): Promise<MailFailure | null>;
  /** Whether the server answers and lets us in. */
  isUp(): Promise<boolean>;
  close(): void;
}

const SMTP_TIMEOUT_MS = 10_000;
const MAX_REPLY_LENGTH = 300;

const FAULTS_BY_CODE: Record<string, MailFault> = {
  ETIMEDOUT: 'timed_out',
  ETLS: 'no_tls',
  EAUTH: 'sign_in_refused',
};

const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\n--- Mail to ${to} (printed, since SMTP_URL is not set) ---\n${subject}\n\n${text}\n---`);
    return null;
  },
  isUp: async () => true,
  close() {},
};

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Settings, log: Log): Mailer {
  if (!smtpUrl) return printingMailer;
  const from = mailFrom ?? `Race Entry <no-reply@${new URL(publicUrl).hostname}>`;
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise a server that offers no STARTTLS, or anybody in between who strips it, is given the password in clear.
    requireTLS: new URL(smtpUrl).password !== '',
    pool: true,
    maxConnections: 4,
    // The outbox does the retrying, and keeps count.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
        return null;
      } catch (error) {
        const {
          code = '',
          responseCode,
          message,
        } = error as Error & { code?: string; responseCode?: number };
        // The message can quote the recipient.
        log.error({ code, responseCode }, 'mail could not be sent');
        return {
          fault: FAULTS_BY_CODE[code] ?? (responseCode ? 'refused' : 'unreachable'),
          reply: message.replaceAll('\0', '').slice(0, MAX_REPLY_LENGTH).toWellFormed(),
        };
      }
    },
    isUp: () => transport.verify().catch(() => false),
    close: () => transport.close(),
  };
}
