import {
  cardSaleRoutes,
  type CardSale,
  type NewCardSale,
} from '@ropeline/core/contract/cardSales';
import {ApiFailure} from './failure';
import {callApi} from './http';

const POLL_MS = 1000;
// The server answers within 5 seconds, so a longer silence is the network's.
const PATIENCE_MS = 6000;

export type CardDecision = 'cancel' | 'approve' | 'decline';
export type CardEnding = {sale: CardSale} | {refusal: ApiFailure};

const isRefusal = (error: unknown): error is ApiFailure =>
  error instanceof ApiFailure &&
  error.status !== null &&
  error.status < 500 &&
  error.status !== 429;

/**
 * Starts a card Sale and keeps asking until it has ended, through any outage.
 * Every call is safe to repeat. It needs no screen, so the door can move on.
 */
export const followCard = (
  body: NewCardSale,
  headers: Record<string, string>,
  onPending: (answer: CardSale | null) => void,
) => {
  const params = {id: body.localId};
  const options = {headers, timeout: PATIENCE_MS};
  let decision: CardDecision | undefined;
  let isSaved = false;
  let wake = () => {};

  const ask = () => {
    if (decision === 'cancel')
      return callApi(cardSaleRoutes.cancel, {params}, options);
    if (decision) {
      const approved = decision === 'approve';
      return callApi(
        cardSaleRoutes.confirm,
        {params, body: {approved}},
        options,
      );
    }
    return isSaved
      ? callApi(cardSaleRoutes.read, {params}, options)
      : callApi(cardSaleRoutes.start, {body}, options);
  };

  const pause = () =>
    new Promise<void>(resolve => {
      wake = resolve;
      const awaitsStaff = isSaved && body.readerId === null && !decision;
      if (!awaitsStaff) setTimeout(resolve, POLL_MS);
    });

  const follow = async (): Promise<CardEnding> => {
    for (;;) {
      const sent = decision;
      try {
        const sale = await ask();
        if (sale.status !== 'pending') return {sale};
        isSaved = true;
        onPending(sale);
      } catch (error) {
        if (isRefusal(error)) return {refusal: error};
        onPending(null);
      }
      if (decision === sent) await pause();
    }
  };

  return {
    ending: follow(),
    /** Only the first decision counts. */
    decide: (made: CardDecision) => {
      decision ??= made;
      wake();
    },
  };
};
