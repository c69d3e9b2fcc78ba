// Node compiles code well only once it has run often, and an opening's first second is its busiest. So a server takes
// a small opening on scratch tables before it listens.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { EntryRequest } from '@domain/schemas/entry';
import { API_PREFIX } from '../api/routes';
import type { Runtime } from '../db/runtime';
import { onScratchTables } from '../db/scratchTables';
import { raceDistances, races } from '../db/tables/catalogue';
import { openMarathon } from '../demo/openMarathon';
import { enrolMembers } from '../portal/accounts/members';

const RUNNERS = 2000;
const AT_A_TIME = 16;

/** As they go over the wire. An HTTP client in this process would cost more than the server does. */
async function stageRequests(runtime: Runtime): Promise<string[]> {
  const { race, distance } = openMarathon(runtime.clock.now(), RUNNERS);
  await runtime.db.insert(races).values(race);
  await runtime.db.insert(raceDistances).values(distance);
  const body = JSON.stringify({
    raceId: race.id,
    distanceId: distance.id,
    answers: { tshirtSize: 'M', estimatedFinishMin: 270 },
    agreedToTerms: true,
  } satisfies EntryRequest);
  return (await enrolMembers(runtime, RUNNERS)).map(({ id, token }) =>
    [
      `POST ${API_PREFIX}/entries HTTP/1.1`,
      'host: localhost',
      'connection: keep-alive',
      `idempotency-key: ${id}`,
      `authorization: Bearer ${token}`,
      'content-type: application/json',
      `content-length: ${body.length}`,
      '',
      body,
    ].join('\r\n'),
  );
}

/** Takes requests from the list until it is empty. On loopback each reply arrives in one piece. */
async function sendInTurn(port: number, requests: string[]): Promise<void> {
  const socket = connect(port, '127.0.0.1');
  try {
    for (let request = requests.pop(); request; request = requests.pop()) {
      socket.write(request);
      const [reply] = await once(socket, 'data');
      if (!reply.includes('HTTP/1.1 201')) throw new Error(`An entry was refused: ${reply}`);
    }
  } finally {
    socket.destroy();
  }
}

async function rush({ server }: FastifyInstance, requests: string[]): Promise<void> {
  const sideDoor = createServer({ noDelay: true }, (socket) => server.emit('connection', socket));
  await once(sideDoor.listen(0, '127.0.0.1'), 'listening');
  const { port } = sideDoor.address() as AddressInfo;
  const clients = Array.from({ length: AT_A_TIME }, () => sendInTurn(port, requests));
  await Promise.all(clients).finally(() => sideDoor.close());
}

/** Only on PostgreSQL, which a large opening needs. A server whose rehearsal fails is merely slower at first. */
export async function rehearseOpening(runtime: Runtime, server: FastifyInstance): Promise<void> {
  if (!runtime.settings.databaseUrl) return;
  await server.ready();
  await onScratchTables(
    runtime,
    (db) => stageRequests({ ...runtime, db }),
    (requests) => rush(server, requests),
  ).catch((err: unknown) => runtime.log.warn({ err }, 'the rehearsal of an opening failed'));
}
