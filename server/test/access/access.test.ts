import {id} from '@ropeline/core/contract/fields';
import {operation} from '@ropeline/core/contract/operations';
import {ROLES} from '@ropeline/core/permissions';
import {get} from 'es-toolkit/compat';
import {expect, test} from 'vitest';
import {apiClient} from '../../../test/support/apiClient';
import {useServer} from '../useServer';
import {describedRoutes, perform, placesIn, replaced} from './requests';
import {sampleClub} from './samples';
import {OPERATIONS, ROUTES} from './table';

const server = useServer({sms: {send: async () => {}}});

// A client makes these ids up, so they name nobody's row.
const namesARow = ([path, value]) =>
  id.safeParse(value).success &&
  !path.includes('localId') &&
  !path.includes('tickets');

/** Tries one request as every kind of caller, and checks each outcome. */
const checkAccess = async (allowed, build, attempt) => {
  const [club, neighbour] = [
    await sampleClub(server),
    await sampleClub(server),
  ];
  const deactivated = await club.hire('manager');
  await club.update('members', deactivated.member.id, {active: false});
  const outsider = apiClient(server.url, {
    token: neighbour.owner.token,
    venueId: club.venue.id,
  });
  const isForStaff = Array.isArray(allowed);

  const ours = await build(club, club.owner);
  expect
    .soft(await attempt(server.nobody, ours), 'nobody')
    .toBe(allowed === 'anyone' ? 200 : 401);
  expect
    .soft(await attempt(deactivated, ours), 'deactivated')
    .toBe(isForStaff ? 403 : 200);
  expect
    .soft(await attempt(outsider, ours), "another venue's owner")
    .toBe(isForStaff ? 404 : 200);

  for (const [path] of isForStaff ? placesIn(ours).filter(namesARow) : []) {
    const borrowing = replaced(
      await build(neighbour, neighbour.owner),
      path,
      get(ours, path),
    );
    expect
      .soft(
        await attempt(neighbour.owner, borrowing),
        `another venue's id in ${path.join('.')}`,
      )
      .toBe(404);
  }

  for (const role of ROLES) {
    const staff = await club.hire(role);
    expect
      .soft(await attempt(staff, await build(club, staff)), role)
      .toBe(!isForStaff || allowed.includes(role) ? 200 : 403);
  }
};

test('the table has every route and every kind of operation', async () => {
  expect(ROUTES.map(([route]) => route).sort()).toEqual(
    [...(await describedRoutes(server)).keys()].sort(),
  );
  expect(new Set(OPERATIONS.map(([kind]) => kind))).toEqual(
    new Set(operation.options.map(({shape}) => shape.kind.value)),
  );
});

test.for(ROUTES)('%s is for %j', ([route, allowed, build = () => ({})]) =>
  checkAccess(
    allowed,
    build,
    async (client, request) => (await perform(client, route, request)).status,
  ),
);

const STATUS_OF_REFUSAL = {forbidden: 403, not_found: 404, unknown_code: 404};

test.for(OPERATIONS)('the operation %s is for %j', ([, allowed, build]) =>
  checkAccess(allowed, build, async (client, sent) => {
    const {status, body} = await client.call('POST', '/sync', {
      operations: [sent],
    });
    const reason = body.results?.[0].reason;
    return reason ? STATUS_OF_REFUSAL[reason] : status;
  }),
);
