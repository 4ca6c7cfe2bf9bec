import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {beforeAll, expect, test} from 'vitest';
import {send, tap} from '../../../test/support/operations';
import {runPrepared} from '../../src/db/prepared';
import {useServer} from '../useServer';
import {describedRoutes, perform, placesIn, replaced} from './requests';
import {sampleClub} from './samples';
import {OPERATIONS, ROUTES} from './table';

const server = useServer({sms: {send: async () => {}}});

const WRONG_TYPES = [null, true, [[]], {a: 1}];
const BAD_TEXTS = [
  7,
  'a\0b',
  '\ud800',
  'x'.repeat(3000),
  `%_\\'"<b>=1`,
  Buffer.from('["\\u0000","0000-01-01",1e99]').toString('base64url'),
];
const BAD_DATES = [
  '2027-02-30',
  '0000-01-01',
  '2099-12-31',
  '2027-02-30T23:00:00Z',
  '2027-01-15T23:00:00+23:59',
  '2099-12-31T23:59:59Z',
];
const BAD_NUMBERS = [
  '7',
  -1,
  0,
  0.5,
  2 ** 31,
  99_999_999_999,
  Number.MAX_SAFE_INTEGER,
  1e300,
];
const BAD_BODIES = [
  '{',
  'null',
  '{"__proto__":{"a":1}}',
  `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
];

const badValuesFor = schema => {
  const described = JSON.stringify(schema);
  if (/"(properties|items)"/.test(described))
    return [...WRONG_TYPES, 'text', []];
  if (/"integer"|"number"/.test(described))
    return [...WRONG_TYPES, ...BAD_NUMBERS];
  return [...WRONG_TYPES, ...(/"date/.test(described) ? BAD_DATES : BAD_TEXTS)];
};

/** Each field that a schema knows, as `[path, schema]`, as deep as the request goes. */
const fieldsOf = (schema, value, path) => {
  if (typeof value !== 'object' || value === null) return [];
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return options.flatMap(option => fieldsOf(option, value, path));
  const parts = schema.items
    ? {0: schema.items}
    : (schema.properties ??
      Object.fromEntries(Object.keys(value).map(key => [key, {}])));
  return Object.entries(parts).flatMap(([key, part]) => [
    [[...path, key], part],
    ...fieldsOf(part, value[key], [...path, key]),
  ]);
};

let descriptions, digestQuery;

beforeAll(async () => {
  // A sweep's own write would look like a refused request's.
  await server.services.background.stop();
  descriptions = await describedRoutes(server);
  const {rows} =
    await sql`select table_name from information_schema.columns where column_name = 'venue_id'`.execute(
      server.db,
    );
  const everyRow = rows
    .map(
      ({tableName}) => `select t::text from ${tableName} t where venue_id = $1`,
    )
    .join(' union all ');
  digestQuery = `select md5(string_agg(t, '' order by t)) from (${everyRow}) rows`;
});

const digestOf = async ({venue}) => {
  await server.services.background.idle();
  return (await runPrepared(server.db, digestQuery, [venue.id]))[0].md5;
};

test.for(ROUTES)(
  '%s answers bad input with no 500 and no partial write',
  async ([route, allowed, build = () => ({})]) => {
    const {parameters = [], requestBody} = descriptions.get(route);
    const club = await sampleClub(server);
    const staff = await club.hire(
      Array.isArray(allowed) ? allowed[0] : 'owner',
    );
    let request = await build(club, staff);
    let before = await digestOf(club);

    const fields = [
      ...parameters.map(({name, in: place, schema}) => [
        [place === 'path' ? 'params' : 'query', name],
        schema,
      ]),
      ...fieldsOf(
        requestBody?.content['application/json'].schema,
        request.body,
        ['body'],
      ),
    ];
    for (const [path, schema] of fields) {
      for (const value of badValuesFor(schema)) {
        const {status, body} = await perform(
          staff,
          route,
          replaced(request, path, value),
        );
        if (status === 200) {
          if (route.startsWith('GET')) continue;
          request = await build(club, staff);
          before = await digestOf(club);
          continue;
        }
        const attempt = `${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`;
        expect.soft(status, attempt).toBeLessThan(500);
        expect.soft(body, attempt).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
        if (path[0] === 'body')
          expect.soft(await digestOf(club), attempt).toBe(before);
      }
    }

    if (!requestBody) return;
    const [method, pattern] = route.split(' ');
    const url = pattern.replace(
      /\{(\w+)\}/g,
      (_, name) => request.params[name],
    );
    const post = (payload, headers?) =>
      server.app.inject({
        method,
        url,
        payload,
        headers: {
          ...staff.headers,
          'content-type': 'application/json',
          ...headers,
        },
      });
    for (const payload of BAD_BODIES)
      expect
        .soft((await post(payload)).statusCode, payload.slice(0, 20))
        .toBe(400);
    const {statusCode} = await post('{}', {'content-length': '50000000'});
    expect(statusCode).toBe(413);
  },
);

test.for(OPERATIONS)(
  'a spoilt %s operation never blocks the one behind it',
  async ([, , build]) => {
    const club = await sampleClub(server);
    const valid = await build(club, club.owner);
    for (const [path] of placesIn(valid)) {
      const spoilt = [
        ...WRONG_TYPES,
        ...BAD_TEXTS,
        ...BAD_DATES,
        ...BAD_NUMBERS,
      ].map(value => replaced({...valid, localId: randomUUID()}, path, value));
      expect(
        (await send(club.owner, ...spoilt, tap('men'))).at(-1).status,
      ).toBe('applied');
    }
    await club.owner.get('/flags');
  },
);

test('a deeply nested operation is refused on its own', async () => {
  const {owner} = await sampleClub(server);
  const body = `{"operations":[${BAD_BODIES.at(-1)},${JSON.stringify(tap('men'))}]}`;
  const answer = await fetch(`${server.url}/sync`, {
    method: 'POST',
    body,
    headers: {...owner.headers, 'content-type': 'application/json'},
  });
  expect((await answer.json()).results).toMatchObject([
    {reason: 'malformed'},
    {status: 'applied'},
  ]);
});
