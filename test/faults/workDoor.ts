import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {isUndoable} from '@ropeline/core/door/checkIns';
import {quoteSale} from '@ropeline/core/door/quotes';
import {MINUTE_MS} from '@ropeline/core/nights';
import {networks, startPhone} from '../support/phone';

const PAUSE_MS = 25;

/** One phone's night, until the doors together have made `total` operations. */
export const workDoor = async (
  {event, promotion, tickets, parties, shown},
  staff,
  dice,
  total,
) => {
  let skew = 0;
  const now = () => Date.now() + skew;
  const phone = await startPhone(staff, {now}).catchUp();
  const priced = request => ({
    ...request,
    localId: randomUUID(),
    amountCents: quoteSale(phone.book(), request, now()).figures.amountCents,
  });

  const someSale = () =>
    dice.chance(0.2)
      ? {
          item: {
            kind: 'walkup_ticket',
            ticketTypeId: event.ticketType.id,
            quantity: dice.between(1, 2),
          },
        }
      : {
          item: {kind: 'cover_ga', men: 1, women: dice.between(0, 3)},
          promotionId: dice.chance(0.2) ? promotion.id : null,
        };

  const takeCash = async request => {
    const {sale} = await phone.takeCash(priced(request));
    if (sale) shown.cash.set(sale.id, sale.amountCents);
    return sale;
  };

  const actions = {
    scan: async () => {
      const code = dice.chance(0.2)
        ? dice.oneOf(shown.boughtCodes)
        : dice.oneOf(tickets).code;
      const {reason, ticket} = await phone.admit({code: code ?? 'unknown'});
      if (!reason) shown.admitted.add(ticket.id);
    },
    arrive: async () => {
      const [source, {id}] = dice.oneOf(parties);
      await phone.arrive(source, id, 1);
      shown.arrivals += 1;
    },
    undo: async () => {
      const checkIn = phone
        .book()
        .checkIns.inGroup(dice.oneOf(parties)[1].id)
        .at(-1);
      // With a wrong clock the server may rightly find an undo too late.
      if (!checkIn || skew !== 0 || !isUndoable(checkIn, now() + MINUTE_MS))
        return actions.tap();
      await phone.undo(checkIn.id);
      shown.undone.add(checkIn.id);
    },
    tap: async () => {
      await phone.count(dice.oneOf(['men', 'women']), 1);
      shown.taps += 1;
    },
    pass: async () => {
      await phone.pass(dice.oneOf([1, -1]));
      shown.passages += 1;
    },
    cash: () => takeCash(someSale()),
    card: async () => {
      const request = {item: {kind: 'cover_ga', men: 1, women: 1}};
      const card = {...priced(request), readerId: 'front'};
      const answer = await phone
        .network(() => staff.call('POST', '/sales', card))
        .catch(() => null);
      const isPaid = answer?.body.status === 'paid';
      if (!isPaid) await takeCash({...request, replaces: card.localId});
      shown.cards.set(card.localId, isPaid);
    },
  };
  const mix = Object.entries({
    scan: 15,
    arrive: 10,
    undo: 3,
    tap: 48,
    pass: 8,
    cash: 15,
    card: 1,
  }).flatMap(([name, share]) => Array(share).fill(name));

  while (shown.operations < total) {
    shown.operations += 1;
    if (dice.chance(0.02))
      phone.network = dice.chance(0.6)
        ? networks.working
        : dice.oneOf(Object.values(networks));
    if (dice.chance(0.005))
      skew = dice.oneOf([0, 0, -180, -20, 45, 240]) * MINUTE_MS;
    if (dice.chance(0.002)) await phone.restart().syncNow();
    await actions[dice.oneOf(mix)]();
    await sleep(PAUSE_MS);
  }
  return phone;
};
