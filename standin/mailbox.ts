import type { Mail, Mailer } from '@backend/core/mail';

export interface Mailbox extends Mailer {
  mails: Pick<Mail, 'to' | 'subject' | 'text'>[];
}

/** Keeps mail in place of sending it. */
export function createMailbox(): Mailbox {
  const mailbox: Mailbox = {
    mails: [],
    async send({ to, subject, text }) {
      mailbox.mails.push({ to, subject, text });
      return null;
    },
    isUp: async () => true,
    close() {},
  };
  return mailbox;
}
