// A server whose clock and requests come from the process that forked it.
import { readSettings } from '@backend/core/settings';
import { buildServer } from '@backend/server';
import { openSite } from '@backend/services/site';
import { serveOrders } from './orders';

let now = 0;
const site = await openSite(readSettings(process.env), { now: () => now });
const obey = serveOrders({ site, server: await buildServer(site) });

process.on('message', async ({ id, ...order }) => {
  now = order.now;
  process.send({ id, reply: await obey(order).catch((error) => ({ fault: `${error.stack}` })) });
});
process.on('disconnect', () => process.exit());
process.send('ready');
