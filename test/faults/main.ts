import {parseArgs} from 'node:util';
import {MINUTE_MS} from '@ropeline/core/nights';
import {range, withTimeout} from 'es-toolkit';
import {createDice} from '../../dev/sample/dice';
import {replacedCards} from '../../server/src/payments/replacedCards';
import {apiClient} from '../support/apiClient';
import {createTestDatabase} from '../support/database';
import {eventually} from '../support/eventually';
import {startGateway} from '../support/gateway';
import {startMailbox} from '../support/mailbox';
import {
  backOffice,
  buildWorkspace,
  startProductionServer,
} from '../support/productionServer';
import {audit} from './audit';
import {causeFaults} from './causeFaults';
import {openNight} from './openNight';
import {workDoor} from './workDoor';
import {keepBuying, keepManaging} from './workOffice';

const GIVE_UP_MS = 20 * MINUTE_MS;
const BUYERS = 4;

const {seed, operations} = parseArgs({
  options: {
    seed: {type: 'string', default: String(Date.now() % 100_000)},
    operations: {type: 'string', default: '20000'},
  },
}).values;
const diceFor = name => createDice(`${seed} ${name}`);

/** Sends each of a member's calls to either server. */
const balanced = (staff, servers, dice) => {
  const clients = servers.map(({url}) =>
    apiClient(url, {token: staff.token, venueId: staff.venue.id}),
  );
  return {
    member: staff.member,
    call: (...request) => dice.oneOf(clients).call(...request),
  };
};

const settleMoney = async ({club}, gateway) => {
  await eventually(
    async () => {
      // Buyers whose page never came have gone home.
      for (const {id, status} of gateway.charges.values())
        if (status === 'pending') await gateway.settle(id, 'failed');
      // A charge that never reached the gateway is watched for an hour, and holds no money.
      const charges = (await club.rows('charges')).filter(({id}) =>
        gateway.charges.has(id),
      );
      const rows = [
        ...charges,
        ...(await club.rows('sales')),
        ...(await club.rows('refunds')),
      ];
      return (
        rows.every(({status}) => status !== 'pending') &&
        !(await replacedCards(club.server.db).executeTakeFirst())
      );
    },
    'charges and refunds to settle',
    3 * MINUTE_MS,
  );
};

const run = async databaseUrl => {
  const [mailbox, gateway] = [await startMailbox(), await startGateway()];
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    PAYMENT_GATEWAY_URL: gateway.url,
  };
  const servers = await Promise.all([
    startProductionServer(settings),
    startProductionServer(settings),
  ]);
  const office = backOffice(servers[0], databaseUrl);
  const night = await openNight(office);

  const isOpen = () => night.shown.operations < Number(operations);
  const [faults, phones] = await Promise.all([
    causeFaults(
      {servers, db: office.db, gateway, mailbox},
      diceFor('faults'),
      isOpen,
    ),
    Promise.all(
      night.staff.map((staff, index) =>
        workDoor(
          night,
          balanced(staff, servers, diceFor(`route ${index}`)),
          diceFor(`door ${index}`),
          Number(operations),
        ),
      ),
    ),
    keepManaging(
      night,
      balanced(night.club.owner, servers, diceFor('route')),
      diceFor('manager'),
      isOpen,
    ),
    ...range(BUYERS).map(index =>
      keepBuying(night, servers, diceFor(`buyer ${index}`), isOpen),
    ),
  ]);
  console.log(
    `${night.shown.operations} operations, ${Object.entries(faults)
      .map(([name, count]) => `${count} ${name}`)
      .join(', ')}`,
  );

  for (const phone of phones) await phone.catchUp();
  await settleMoney(night, gateway);
  for (const phone of phones) await phone.catchUp();

  let failures = 0;
  for (const [claim, check] of Object.entries(
    await audit(night, phones, gateway),
  )) {
    try {
      check();
      console.log(`ok      ${claim}`);
    } catch (error) {
      failures += 1;
      console.log(`FAILED  ${claim}\n${error.message.slice(0, 1000)}`);
    }
  }
  return failures === 0;
};

console.log(
  `Seed ${seed}. Repeat its choices with: npm run faults -- --seed ${seed}`,
);
buildWorkspace('server');
const database = await createTestDatabase();
const held = await withTimeout(() => run(database.url), GIVE_UP_MS).catch(
  console.error,
);
await database.drop();
process.exit(held ? 0 : 1);
