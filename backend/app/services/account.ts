import type { Account } from '@domain/schemas/account';
import type { Language } from '@domain/vocabulary';
import { Refusal } from '../core/refusal';
import { releaseMember } from './entries/cancelling';
import { forgetNotices } from './notices/read';
import { deleteReviews } from './reviews/writing';
import type { Site } from './site';

export async function describeAccount({ portal }: Site, id: string): Promise<Account> {
  const { name, email, emailVerified, createdAt } = await portal.accounts.readAccount(id);
  const { membershipStage } = await portal.activity.summaryOf(id);
  return {
    id,
    authSubject: id,
    displayName: name,
    membershipStage,
    linkedAt: createdAt.toISOString(),
    email,
    emailVerified,
  };
}

export const closeAccount = ({ db, clock, portal }: Site, id: string): Promise<void> =>
  db.transaction(async (tx) => {
    await releaseMember(tx, id, clock.now());
    await forgetNotices(tx, id);
    await deleteReviews(tx, id);
    await portal.accounts.deleteAccount(tx, id);
  });

export async function resendVerification({ portal }: Site, id: string, language: Language): Promise<void> {
  if (await portal.accounts.mailVerification(id, language)) return;
  throw new Refusal(503, 'mail_failed', {
    ja: 'メールを送信できませんでした。しばらくしてからお試しください',
    en: 'The mail could not be sent. Try again later',
  });
}
