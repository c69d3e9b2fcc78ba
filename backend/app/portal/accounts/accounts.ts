import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { Runtime } from '../../db/runtime';
import { users } from '../../db/tables/accounts';

export interface PortalAccounts {
  /** The id of the member who holds a bearer token. */
  memberOfToken(token: string): Promise<string | null>;
  /** Who is signed in to the portal's own pages, by their cookie. */
  visitorOf(headers: IncomingHttpHeaders): Promise<{ id: string; isEditor: boolean } | null>;
  /** Makes verified members with long-lived tokens, for the stand-in, tests and benchmarks. */
  enrol(count: number): Promise<{ id: string; email: string; token: string }[]>;
}

export function createAccounts({ db }: Runtime): PortalAccounts {
  return {
    memberOfToken: async (token) => (token.startsWith('t-') ? token.slice(2) : null),
    visitorOf: async () => null,
    async enrol(count) {
      const members = Array.from({ length: count }, () => randomUUID()).map((id) => ({
        id,
        email: `${id}@example.com`,
        token: `t-${id}`,
      }));
      await db
        .insert(users)
        .values(members.map(({ id, email }) => ({ id, email, name: 'Runner', emailVerified: true })));
      return members;
    },
  };
}
