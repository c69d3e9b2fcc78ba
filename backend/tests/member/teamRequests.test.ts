import { beforeEach, expect, it } from 'vitest';
import { decideTeamRequest, waitingTeamRequests } from '@backend/services/teams';
import { aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';

const context = siteUnderTest();
let member, team;

beforeEach(async () => {
  member = await context.member();
  team = aTeam();
  await publish(context, { teams: [team] });
});

const ask = (teamId = team.id) => context.api('POST /team-requests', { as: member, body: { teamId } });
const statuses = async (as = member) =>
  (await context.api('GET /me/team-requests', { as })).body.items.map(({ status }) => status);

it('keeps one request however often a member asks', async () => {
  const replies = await Promise.all([ask(), ask(), ask()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await statuses()).toEqual(['requested']);
  expect(await statuses(await context.member())).toEqual([]);
});

it('lets a declined member ask again, and holds an editor to a decision', async () => {
  const { db } = context.site;
  await decideTeamRequest(db, (await ask()).body.id, 'declined');
  const { id } = (await ask()).body;
  expect(
    (await waitingTeamRequests(db, { limit: 10, offset: 0 })).filter(({ teamId }) => teamId === team.id),
  ).toMatchObject([{ id, teamName: team.name, memberEmail: member.email }]);

  await decideTeamRequest(db, id, 'accepted');
  await decideTeamRequest(db, id, 'accepted');
  await expect(decideTeamRequest(db, id, 'declined')).rejects.toMatchObject({ code: 'already_decided' });
  expect((await ask()).body).toMatchObject({ id, status: 'accepted' });
  expect(await statuses()).toEqual(['accepted', 'declined']);
});

it('refuses an unknown or withdrawn team, and a guest', async () => {
  const withdrawn = aTeam({ withdrawn: true });
  await publish(context, { teams: [withdrawn] });
  expect([(await ask('none')).status, (await ask(withdrawn.id)).status]).toEqual([404, 404]);
  expect((await context.api('POST /team-requests', { body: { teamId: team.id } })).status).toBe(401);
});

it('withdraws a request and leaves a team, for that member alone and however often it is asked', async () => {
  const { db } = context.site;
  const leave = (as = member) => context.api(`DELETE /me/team-requests?teamId=${team.id}`, { as });
  await decideTeamRequest(db, (await ask()).body.id, 'declined');
  await ask();
  await leave(await context.member());
  expect(await statuses()).toEqual(['requested', 'declined']);
  expect([(await leave()).status, (await leave()).status]).toEqual([204, 204]);
  expect(await statuses()).toEqual([]);

  await decideTeamRequest(db, (await ask()).body.id, 'accepted');
  const { items } = (await context.api('GET /me/team-requests', { as: member })).body;
  expect(items).toMatchObject([{ status: 'accepted', team: { name: team.name } }]);
  await leave();
  expect(await statuses()).toEqual([]);
});
