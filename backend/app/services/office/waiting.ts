// What waits for an editor.
import { eq } from 'drizzle-orm';
import type { Runtime } from '../../db/runtime';
import { teamRequests } from '../../db/tables/member';

export const countWaitingTeamRequests = ({ db }: Runtime): Promise<number> =>
  db.$count(teamRequests, eq(teamRequests.status, 'requested'));
