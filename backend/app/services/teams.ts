import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import type { TeamRequest } from '@domain/schemas/member';
import { isoInstant } from '@domain/time';
import { orNotFound, Refusal } from '../core/refusal';
import type { Database } from '../db/database';
import type { Runtime } from '../db/runtime';
import { users } from '../db/tables/accounts';
import { teams } from '../db/tables/catalogue';
import { teamRequests } from '../db/tables/member';
import { showTeam } from './catalogue/items';
import type { Site } from './site';

const isOpenOrAccepted = ne(teamRequests.status, 'declined');
const NEWEST_FIRST = [desc(teamRequests.createdAt), desc(isOpenOrAccepted), teamRequests.id];

const madeBy = (userId: string, teamId: string) =>
  and(eq(teamRequests.userId, userId), eq(teamRequests.teamId, teamId));

/** Asking again gives the same request back. After a refusal the member may ask anew. */
export async function requestToJoin({ db, clock }: Runtime, userId: string, teamId: string) {
  const [team] = await db
    .select()
    .from(teams)
    .where(and(eq(teams.id, teamId), eq(teams.withdrawn, false)));
  const shownTeam = showTeam(orNotFound(team));
  const [created] = await db
    .insert(teamRequests)
    .values({ userId, teamId, status: 'requested', createdAt: isoInstant(clock.now()) })
    .onConflictDoNothing()
    .returning();
  if (created) return { request: { ...created, team: shownTeam }, isNew: true };

  const [latest] = await db
    .select()
    .from(teamRequests)
    .where(madeBy(userId, teamId))
    .orderBy(...NEWEST_FIRST);
  return { request: { ...orNotFound(latest), team: shownTeam }, isNew: false };
}

/** Withdraws a request or leaves the team. Earlier refusals go too, or one would read as the team's last word. */
export async function leaveTeam(db: Database, userId: string, teamId: string): Promise<void> {
  await db.delete(teamRequests).where(madeBy(userId, teamId));
}

export async function teamRequestsOf({ db, catalogue }: Site, userId: string): Promise<TeamRequest[]> {
  const requests = await db
    .select()
    .from(teamRequests)
    .where(eq(teamRequests.userId, userId))
    .orderBy(...NEWEST_FIRST);
  return catalogue.read((view) =>
    requests.map((request) => {
      const team = view.teams.listedRow(request.teamId);
      return { ...request, team: team ? showTeam(team) : null };
    }),
  );
}

export const waitingTeamRequests = (db: Database, { limit, offset }: { limit: number; offset: number }) =>
  db
    .select({
      ...getTableColumns(teamRequests),
      teamName: teams.name,
      memberName: users.name,
      memberEmail: users.email,
    })
    .from(teamRequests)
    .innerJoin(teams, eq(teams.id, teamRequests.teamId))
    .innerJoin(users, eq(users.id, teamRequests.userId))
    .where(eq(teamRequests.status, 'requested'))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);

/** A decision stands: repeating it changes nothing, and the opposite one is refused. */
export async function decideTeamRequest(db: Database, id: string, status: 'accepted' | 'declined') {
  await db
    .update(teamRequests)
    .set({ status })
    .where(and(eq(teamRequests.id, id), eq(teamRequests.status, 'requested')));
  const [request] = await db.select().from(teamRequests).where(eq(teamRequests.id, id));
  if (request && request.status !== status) {
    throw new Refusal(409, 'already_decided', {
      ja: 'この申請にはすでに回答しています',
      en: 'This request has already been decided',
    });
  }
  return orNotFound(request);
}
