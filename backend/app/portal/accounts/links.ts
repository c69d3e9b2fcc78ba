import { randomUUID } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, isoInstant } from '@domain/time';
import type { Language } from '@domain/vocabulary';
import type { Mail } from '../../core/mail';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { accountLinks, credentials, users } from '../../db/tables/accounts';
import { attachResults } from '../results';
import { countMail, forgiveSignIns, uncountMail } from './attempts';
import { passwordMail, verificationMail } from './mailTexts';
import { readMember, type Member } from './members';
import { credentialOf, hashOfPassword } from './passwords';
import { digest, randomToken, signOutEverywhere } from './tokens';

/** Each is also the path of its page under /portal. */
export type LinkPurpose = (typeof accountLinks.$inferSelect)['purpose'];

export interface AccountLinks {
  /** Resolves to whether the mail went out. */
  mailVerification(userId: string, language: Language): Promise<boolean>;
  /** Answers alike whether or not the address has an account. */
  mailPasswordReset(email: string, language: Language): Promise<void>;
  /** Whom a link is for, without using it up. */
  holderOfLink(purpose: LinkPurpose, token: string): Promise<Member>;
  verifyAddress(token: string): Promise<void>;
  setPassword(token: string, password: string): Promise<Member>;
  /** Returns the link that sets the editor's password. */
  appointEditor(email: string): Promise<string>;
}

const linkSpent = () =>
  new Refusal(410, 'link_spent', {
    ja: 'このリンクは使用済みか、有効期限が切れています。もう一度メールを送信してください',
    en: 'This link has been used or has expired. Ask for a new one',
  });

/** Takes away every way into an account. */
async function lockOut(tx: Database, userId: string) {
  await tx.delete(credentials).where(eq(credentials.userId, userId));
  await tx.delete(accountLinks).where(eq(accountLinks.userId, userId));
  await signOutEverywhere(tx, userId);
}

export function createAccountLinks(runtime: Runtime): AccountLinks {
  const { db, clock, settings, mailer, log } = runtime;

  /** With no mail to send it asks whether one would have gone, so that an outage does not show who has an account. */
  async function sendCounted(to: string, mail?: Omit<Mail, 'to'>): Promise<boolean> {
    const wentOut = mail ? !(await mailer.send({ to, ...mail })) : await mailer.isUp();
    if (!wentOut) await uncountMail(db, to);
    return wentOut;
  }

  async function issue(purpose: LinkPurpose, userId: string, lifeMs: number) {
    const token = randomToken();
    const expiresAt = isoInstant(clock.now() + lifeMs);
    await db.insert(accountLinks).values({ tokenHash: digest(token), purpose, userId, expiresAt });
    return `${settings.publicUrl}/portal/${purpose}?token=${token}`;
  }

  const isLive = (purpose: LinkPurpose, token: string) =>
    and(
      eq(accountLinks.tokenHash, digest(token)),
      eq(accountLinks.purpose, purpose),
      gt(accountLinks.expiresAt, isoInstant(clock.now())),
    );

  /** Using a link of either purpose verifies the address. */
  async function redeem(tx: Database, purpose: LinkPurpose, token: string) {
    const [link] = await tx.delete(accountLinks).where(isLive(purpose, token)).returning();
    if (!link) throw linkSpent();
    await tx.update(users).set({ emailVerified: true }).where(eq(users.id, link.userId));
    await attachResults(tx, link.userId);
    return readMember(tx, link.userId);
  }

  async function holderOfLink(purpose: LinkPurpose, token: string) {
    const [link] = await db.select().from(accountLinks).where(isLive(purpose, token));
    if (!link) throw linkSpent();
    return readMember(db, link.userId);
  }

  return {
    holderOfLink,

    async mailVerification(userId, language) {
      const { email, emailVerified } = await readMember(db, userId);
      if (emailVerified) return true;
      await countMail(runtime, email);
      return sendCounted(email, verificationMail(await issue('verify', userId, DAY_MS), language));
    },

    async mailPasswordReset(email, language) {
      await countMail(runtime, email);
      const [member] = await db.select().from(users).where(eq(users.email, email));
      const mail = member && passwordMail(await issue('set-password', member.id, HOUR_MS), language);
      sendCounted(email, mail).catch((err: unknown) => log.error({ err }, 'mail allowance not restored'));
    },

    async verifyAddress(token) {
      await db.transaction((tx) => redeem(tx, 'verify', token));
    },

    async setPassword(token, password) {
      const passwordHash = await hashOfPassword(password);
      return db.transaction(async (tx) => {
        const member = await redeem(tx, 'set-password', token);
        await lockOut(tx, member.id);
        await tx.insert(credentials).values(credentialOf(member.id, passwordHash));
        await forgiveSignIns(tx, member.email);
        return member;
      });
    },

    async appointEditor(email) {
      const editorId = await db.transaction(async (tx) => {
        const [editor] = await tx
          .insert(users)
          .values({ id: randomUUID(), email, name: email.replace(/@.*/, ''), isEditor: true })
          .onConflictDoUpdate({ target: users.email, set: { isEditor: true } })
          .returning();
        const { id, emailVerified } = orNotFound(editor);
        // Anyone can have signed up with an address that they never proved to be theirs.
        if (!emailVerified) await lockOut(tx, id);
        return id;
      });
      return issue('set-password', editorId, DAY_MS);
    },
  };
}
