import { expect, test } from 'vitest';
import { aRace, publish } from './listings';
import { siteUnderTest, TEST_NOW } from './testSite';

const context = siteUnderTest();

test('the health check answers', async () => {
  await publish(context, { races: [aRace()] });
  const reply = await context.server.inject('/healthz');
  expect(reply.json()).toEqual({ status: 'ok' });
});

test("the OpenAPI document is served with the server's time", async () => {
  const { body, headers } = await context.api('GET /openapi.json');
  expect(body.openapi).toBe('3.1.0');
  expect(Number(headers['x-server-time'])).toBe(Date.parse(TEST_NOW));
});

test('an unknown route is refused in the language asked for', async () => {
  const { status, body } = await context.api('GET /nothing', {
    headers: { 'accept-language': 'ja-JP,en;q=0.5' },
  });
  expect({ status, body }).toEqual({
    status: 404,
    body: { code: 'not_found', message: '見つかりませんでした' },
  });
});

test('an empty body that is said to be JSON counts as no body', async () => {
  const options = { as: await context.member(), headers: { 'content-type': 'application/json' } };
  expect((await context.api('POST /entries/none/cancel', options)).status).toBe(404);
  expect((await context.api('POST /entries', options)).body).toMatchObject({
    code: 'invalid',
    field: 'body',
  });
});

test("a guest's reply is never reused unchecked, and a member's is never stored", async () => {
  expect((await context.api('GET /teams')).headers['cache-control']).toBe('no-cache');
  expect((await context.api('GET /me', { as: await context.member() })).headers['cache-control']).toBe(
    'no-store',
  );
});

test('a page of another origin is allowed to send a token', async () => {
  const { statusCode, headers } = await context.server.inject({
    method: 'OPTIONS',
    url: '/api/v1/me/clips/any',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization',
    },
  });
  expect(statusCode).toBe(204);
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization',
  });
});

test('a page of another origin can read that its token has run out', async () => {
  const { status, headers } = await context.api('GET /me', {
    as: { token: 'expired' },
    headers: { origin: 'http://localhost:8081' },
  });
  expect([status, headers['access-control-allow-origin']]).toEqual([401, '*']);
});
