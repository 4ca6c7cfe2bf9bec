import type {DoorSale} from '@ropeline/core/contract/doorRows';
import type {Gender} from '@ropeline/core/contract/enums';
import type {
  Operation,
  OperationOf,
  Refusal,
} from '@ropeline/core/contract/operations';
import {
  quoteRefusal,
  quoteSale,
  saleFrom,
  type SaleRequest,
} from '@ropeline/core/door/quotes';
import {judgeScan, type Verdict} from '@ropeline/core/door/verdicts';
import {nightOf} from '@ropeline/core/nights';
import {newTicketCode} from '@ropeline/core/ticketCodes';
import {Mutex, pick} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import type {DoorCopy} from './DoorCopy';
import {withdrawalOf, type DoorQueue} from './DoorQueue';
import type {DoorSetting} from './doorSetting';
import type {DoorSync} from './DoorSync';

/** The localId is made when Charge opens, and the amount is the one on screen. */
type CashRequest = SaleRequest & {localId: string; amountCents: number};
type CashOutcome =
  {sale: DoorSale; reason?: undefined} | {sale?: undefined; reason: Refusal};

type Parts = {
  queue: DoorQueue;
  copy: DoorCopy;
  sync: DoorSync;
  opened: Promise<void>;
};

/**
 * What staff do at the door. Each is saved before it shows, and rejects with a
 * `StorageFailure` if it cannot be.
 */
export const doorActions = (
  {now, member}: DoorSetting,
  {queue, copy, sync, opened}: Parts,
) => {
  const turn = new Mutex();

  /** Fixes the time at the tap, then acts in the order of the taps. */
  const inTurn = async <Result>(
    act: (stamp: {localId: string; at: string}) => Promise<Result>,
  ) => {
    const stamp = {localId: uuid(), at: new Date(now()).toISOString()};
    await turn.acquire();
    try {
      await opened;
      return await act(stamp);
    } finally {
      turn.release();
    }
  };

  const record = async (fact: Operation, answer?: {seq: number} | null) => {
    if (answer) await queue.addSettled(fact, answer.seq);
    else await queue.add(fact);
    copy.show(fact);
    void (answer ? copy.save() : sync.upload());
  };

  /** Undefined when the door did not ask, and null when it got no answer. */
  const ask = async (operation: Operation) => {
    if (!sync.canAsk()) return undefined;
    await queue.beginQuestion(operation);
    const answer = await sync.ask(operation);
    if (answer?.reason) await queue.remove(operation.localId);
    return answer;
  };

  const judgeAlone = (scan: OperationOf<'admit'>): Verdict => {
    if (!copy.book) return {reason: 'unknown_code'};
    const verdict = judgeScan(copy.book, scan);
    // This very scan can come back by another sync while its answer is lost.
    return copy.book.checkIns.get(scan.localId)
      ? {ticket: verdict.ticket}
      : verdict;
  };

  const admit = (ticket: OperationOf<'admit'>['ticket'], eventIds?: string[]) =>
    inTurn(async (stamp): Promise<Verdict & {decidedAlone: boolean}> => {
      const scan = {kind: 'admit', ticket, eventIds, ...stamp} as const;
      const answer = await ask(scan);
      const verdict = answer ?? judgeAlone(scan);
      if (verdict.ticket && !verdict.reason)
        await record({...scan, ticket: {id: verdict.ticket.id}}, answer);
      else if (answer === null) await record(withdrawalOf(scan));
      return {
        reason: verdict.reason,
        ticket: verdict.ticket,
        decidedAlone: !answer,
      };
    });

  const takeCash = (request: CashRequest) =>
    inTurn(async ({at}): Promise<CashOutcome> => {
      const {book} = copy;
      const {item, localId} = request;
      const taken = book?.sales.get(localId);
      if (taken)
        return taken.method === 'cash' && taken.status === 'paid'
          ? {sale: taken}
          : {reason: 'malformed'};

      const quote = book && quoteSale(book, request, at);
      const reason = quoteRefusal(quote, request.amountCents);
      if (!book || !quote || reason) return {reason: reason ?? 'not_found'};

      const tickets = Array.from(
        {length: item.kind === 'walkup_ticket' ? item.quantity : 0},
        () => ({id: uuid(), code: newTicketCode()}),
      );
      const prices = pick(quote.figures, [
        'priceMenCents',
        'priceWomenCents',
        'discountCents',
      ]);
      const fact = {
        kind: 'cash_sale',
        at,
        ...request,
        ...prices,
        tickets,
      } as const;

      const isLimited =
        tickets.length > 0 ||
        book.promotions.get(request.promotionId)?.maxUses != null;
      const answer = isLimited ? await ask(fact) : undefined;
      if (answer?.reason) return {reason: answer.reason};
      await record(fact, answer);

      const happening = {
        id: localId,
        at,
        night: nightOf(at, book.venue),
        memberId: member.id,
      };
      return {
        sale: {
          ...saleFrom(quote, happening, {method: 'cash', status: 'paid'}),
          ticketCodes: tickets.map(({code}) => code),
        },
      };
    });

  return {
    admit,
    takeCash,
    arrive: (
      source: OperationOf<'arrive'>['source'],
      refId: string,
      count: number,
    ) =>
      inTurn(stamp => record({kind: 'arrive', source, refId, count, ...stamp})),
    undo: (checkInId: string) =>
      inTurn(stamp => record({kind: 'undo', checkInId, ...stamp})),
    count: (gender: Gender, delta: 1 | -1) =>
      inTurn(stamp => record({kind: 'count', gender, delta, ...stamp})),
    pass: (delta: 1 | -1) =>
      inTurn(stamp => record({kind: 'pass', delta, ...stamp})),
  };
};
