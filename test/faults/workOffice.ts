import {setTimeout as sleep} from 'node:timers/promises';
import {buyTickets, visit} from '../support/checkout';

const repeat = async (isOpen, pauseMs, work) => {
  while (isOpen()) {
    // A request that fails is one of the faults.
    await work().catch(() => {});
    await sleep(pauseMs);
  }
};

export const keepBuying = ({event, onlineType, shown}, servers, dice, isOpen) =>
  repeat(isOpen, 800, async () => {
    let page = await buyTickets(dice.oneOf(servers), event, {
      quantities: {[onlineType.id]: dice.between(1, 3)},
      headers: {
        'x-forwarded-for': `127.1.${dice.between(0, 255)}.${dice.between(1, 254)}`,
      },
    });
    const payUrl = page.url.includes('/pay/') ? page.url : page.payUrl;
    if (payUrl)
      page = await visit(payUrl, {
        status: dice.chance(0.85) ? 'paid' : 'failed',
      });
    shown.boughtCodes.push(...page.codes);
  });

export const keepManaging = ({club, cover, shown}, manager, dice, isOpen) =>
  repeat(isOpen, 2000, async () => {
    await manager.call('PATCH', `/cover-schedules/${cover.id}`, {
      priceMenCents: dice.oneOf([2000, 2000, 2000, 2500]),
    });
    const {id} = await club.server.db
      .selectFrom('tickets')
      .select('id')
      .where('code', '=', dice.oneOf(shown.boughtCodes))
      .executeTakeFirstOrThrow();
    await Promise.all(
      [1, 2].map(() =>
        manager.call('POST', `/tickets/${id}/refund`, {reason: 'Tapped twice'}),
      ),
    );
  });
