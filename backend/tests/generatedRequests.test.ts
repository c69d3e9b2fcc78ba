import fc from 'fast-check';
import { expect, test } from 'vitest';
import { casesOf } from './databases';
import { aCourse, aDistance, anArticle, anEvent, aRace, aTeam, publish } from './listings';
import { siteUnderTest } from './testSite';

const context = siteUnderTest();

/** Every listing has this id, so that generated requests get past the look-up. */
const KNOWN_ID = 'known';
const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const oddValue = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '𠮷田',
    "'; --",
    '%',
    '\\',
    '__proto__',
    'constructor',
    'あ'.repeat(3000),
  ],
  ...['0000-01-01', '9999-12-31', '2026-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '24:00'],
  ...[1e308, -1, 0.5, 2 ** 31, 2 ** 53, '1e999', 'NaN', null, true, [], {}],
  ...[[], {}, null, [1e308, '\0'], ['x', 'y', 'z'], ['0000-00-00', '\ud800']].map(cursorOf),
);

const FORMATS = { date: '2026-11-01', 'date-time': '2026-05-01T00:00:00Z', time: '09:00' };

/** Mostly what the schema allows, so that an odd value reaches the code behind the validation. */
function valueFor(schema, document): fc.Arbitrary<unknown> {
  const nested = (part) => valueFor(part, document);
  const allowed = () => {
    if (schema.$ref) return nested(document.components.schemas[schema.$ref.split('/').at(-1)]);
    if (schema.anyOf ?? schema.oneOf) return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(nested));
    if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (schema.type === 'array') return fc.array(nested(schema.items ?? {}), { maxLength: 3 });
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'object') {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [name, nested(field)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    if (/integer|number/.test(schema.type))
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1, 270);
    return fc.constantFrom(FORMATS[schema.format] ?? KNOWN_ID, FORMATS[schema.format] ?? 'true');
  };
  return fc.oneof({ arbitrary: allowed(), weight: 4 }, oddValue);
}

/** Percent-encodes a lone surrogate as the bytes that a careless client would send. */
const inUrl = (value) => String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');

function requestsFor(path, { parameters = [], requestBody }, document) {
  const someOf = (place) => {
    const here = parameters.filter((parameter) => parameter.in === place);
    const fields = here.map(({ name, schema }) => fc.tuple(fc.constant(name), valueFor(schema, document)));
    if (place === 'path') return fc.tuple(...fields);
    return fields.length > 0 ? fc.array(fc.oneof(...fields), { maxLength: 3 }) : fc.constant([]);
  };
  const body = requestBody
    ? valueFor(requestBody.content['application/json'].schema, document)
    : fc.constant(undefined);

  return fc
    .tuple(someOf('path'), someOf('query'), someOf('header'), body)
    .map(([params, query, headers, json]) => ({
      url: `/api/v1${params.reduce((url, [name, value]) => url.replace(`{${name}}`, inUrl(value)), path)}?${query
        .map(([name, value]) => `${name}=${inUrl(value)}`)
        .join('&')}`,
      headers: Object.fromEntries(headers.map(([name, value]) => [name, inUrl(value)])),
      payload: JSON.stringify(json),
    }));
}

test('no request generated from the OpenAPI document gives a 5xx', async () => {
  const id = KNOWN_ID;
  await publish(context, {
    races: [aRace({ id, distances: [aDistance({ id })] })],
    events: [anEvent({ id })],
    courses: [aCourse({ id })],
    teams: [aTeam({ id })],
    articles: [anArticle({ id })],
  });
  const document = (await context.api('GET /openapi.json')).body;
  const statuses = new Set();

  for (const [path, operations] of Object.entries(document.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const { token } = await context.member();
      for (const request of fc.sample(requestsFor(path, operation, document), {
        seed: 7,
        numRuns: casesOf(120),
      })) {
        const type = request.payload && { 'content-type': 'application/json' };
        const headers = { ...request.headers, ...type, authorization: `Bearer ${token}` };
        const { statusCode } = await context.server.inject({ ...request, method, headers });
        expect
          .soft(statusCode, `${method} ${request.url} ${request.payload}`.slice(0, 400))
          .toBeLessThan(500);
        statuses.add(statusCode);
      }
    }
  }
  expect([...statuses]).toEqual(expect.arrayContaining([200, 201, 400, 404]));
});

test('a body over the limit is refused', async () => {
  const body = { raceId: 'x'.repeat(70_000) };
  const reply = await context.api('POST /entries', { as: await context.member(), body });
  expect(reply).toMatchObject({ status: 413, body: { code: 'too_large' } });
});
