import { eq, lt } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import * as tables from '../../db/tables/accounts';
import { attachResults } from '../results';
import { createAppSignIn, type AppSignIn } from './appSignIn';
import { createAuth } from './auth';
import { createAccountLinks, type AccountLinks } from './links';
import {
  addMember,
  dismissEditor,
  enrolMembers,
  readMember,
  type EnrolledMember,
  type Member,
  type NewMember,
} from './members';
import { createSessions, type PortalSessions } from './sessions';
import { createTokenLookup, type Caller } from './tokens';

export { ENROLLED_PASSWORD } from './members';

export interface PortalAccounts extends PortalSessions, AppSignIn, AccountLinks {
  /** The id of the member who holds a bearer token. The language that they ask for is kept for their mail. */
  memberOfToken(caller: Caller): Promise<string | null>;
  readAccount(id: string): Promise<Member>;
  /** Returns the new member's id. */
  createAccount(member: NewMember): Promise<string>;
  /** Everything that belongs to the member alone goes with it. */
  deleteAccount(tx: Database, id: string): Promise<void>;
  wasDeleted(id: string): Promise<boolean>;
  /** Takes the editor's role away. False where the address has no editor. */
  dismissEditor(email: string): Promise<boolean>;
  /** Makes verified members with lasting tokens and ENROLLED_PASSWORD, for the stand-in, tests and benchmarks. */
  enrol(count: number): Promise<EnrolledMember[]>;
  /** Deletes the sessions, codes, tokens, links and counts whose time is over. */
  discardExpired(): Promise<void>;
}

async function discardExpired({ db, clock }: Runtime) {
  const { portalSessions, authorizationCodes, accessTokens, refreshTokens, accountLinks, attempts } = tables;
  for (const table of [portalSessions, authorizationCodes, accessTokens, refreshTokens]) {
    await db.delete(table).where(lt(table.expiresAt, new Date()));
  }
  await db.delete(accountLinks).where(lt(accountLinks.expiresAt, isoInstant(clock.now())));
  await db.delete(attempts).where(lt(attempts.resetsAt, isoInstant(clock.now())));
}

export function createAccounts(runtime: Runtime): PortalAccounts {
  const auth = createAuth(runtime);
  return {
    ...createSessions(runtime, auth),
    ...createAppSignIn(runtime, auth),
    ...createAccountLinks(runtime),
    memberOfToken: createTokenLookup(runtime.db),
    readAccount: (id) => readMember(runtime.db, id),
    createAccount: (member) => addMember(runtime, member),
    async deleteAccount(tx, id) {
      // Results that still wait for the address go too.
      await attachResults(tx, id);
      await tx.delete(tables.users).where(eq(tables.users.id, id));
      await tx.insert(tables.deletedAccounts).values({ id }).onConflictDoNothing();
    },
    wasDeleted: async (id) =>
      (await runtime.db.$count(tables.deletedAccounts, eq(tables.deletedAccounts.id, id))) > 0,
    dismissEditor: (email) => dismissEditor(runtime.db, email),
    enrol: (count) => enrolMembers(runtime, count),
    discardExpired: () => discardExpired(runtime),
  };
}
