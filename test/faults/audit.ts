import assert from 'node:assert/strict';
import {headcount} from '@ropeline/core/door/headcount';
import {groupBy, sumBy} from 'es-toolkit';

const isPaid = ({status}) => status === 'paid';
const total = sales => sumBy(sales.filter(isPaid), sale => sale.amountCents);
const byId = (rows, read) => new Map(rows.map(row => [row.id, read(row)]));

/** What must hold when the night is over, by name. */
export const audit = async (
  {club, night, onlineType, presoldCents, shown},
  phones,
  gateway,
) => {
  const [sales, checkIns, tickets, types, promotions, customers, passages] =
    await Promise.all(
      [
        'sales',
        'checkIns',
        'tickets',
        'ticketTypes',
        'promotions',
        'customers',
        'passages',
      ].map(club.rows),
    );
  const dashboard = await club.owner.get('/dashboard');
  const from = (...sources) =>
    checkIns.filter(({source}) => sources.includes(source));
  const paidBy = method =>
    sales.filter(sale => sale.method === method && isPaid(sale));
  const attendance = sumBy(checkIns, ({count}) => count);

  return {
    [`each of ${shown.cash.size} cash sales is there exactly once`]: () =>
      assert.deepEqual(
        byId(paidBy('cash'), sale => sale.amountCents),
        shown.cash,
      ),

    [`each of ${shown.cards.size} door cards ended as the door was shown`]:
      () => {
        const paid = byId(sales, isPaid);
        for (const [id, wasPaid] of shown.cards)
          assert.equal(paid.get(id) ?? false, wasPaid, id);
      },

    'no tap, arrival, admission or undo is lost or doubled': () => {
      assert.equal(
        sumBy(from('ga'), ({count}) => count),
        shown.taps,
      );
      assert.equal(passages.length, shown.passages);
      assert.equal(from('guest_list', 'reservation').length, shown.arrivals);
      assert.deepEqual(
        new Set(checkIns.filter(row => row.undoneBy).map(row => row.id)),
        shown.undone,
      );
      const scanned = from('ticket').filter(
        row => row.count > 0 && row.id !== row.refId,
      );
      assert.deepEqual(
        scanned.map(row => row.refId).sort(),
        [...shown.admitted].sort(),
      );
    },

    [`buyers have their ${shown.boughtCodes.length} tickets, and none was oversold online`]:
      () => {
        const codes = new Set(tickets.map(({code}) => code));
        assert.deepEqual(
          shown.boughtCodes.filter(code => !codes.has(code)),
          [],
        );
        const standing = tickets.filter(
          ticket =>
            ticket.ticketTypeId === onlineType.id &&
            ticket.status !== 'refunded',
        );
        assert.ok(
          standing.length > 0 && standing.length <= onlineType.quantity,
          `${standing.length} sold`,
        );
      },

    'counters equal their rows': () => {
      for (const {id, soldCount} of types)
        assert.equal(
          soldCount,
          tickets.filter(
            ticket => ticket.ticketTypeId === id && ticket.takesStock,
          ).length,
        );
      for (const {id, uses} of promotions)
        assert.equal(
          uses,
          sales.filter(sale => sale.promotionId === id && isPaid(sale)).length,
        );
      const [visitsOf, salesOf] = [checkIns, sales].map(rows =>
        groupBy(rows, row => row.customerId),
      );
      for (const {id, visits, spendCents} of customers) {
        assert.equal(
          visits,
          Number((visitsOf[id] ?? []).some(({count}) => count > 0)),
        );
        assert.equal(spendCents, total(salesOf[id] ?? []));
      }
      assert.deepEqual(
        [
          dashboard.revenueCents,
          dashboard.attendance,
          dashboard.tickets.scanned,
        ],
        [total(sales), attendance, sumBy(from('ticket'), ({count}) => count)],
      );
    },

    [`the gateway's money equals ours, after ${gateway.refunds.size} refunds`]:
      () =>
        assert.equal(gateway.balance(), total(paidBy('card')) - presoldCents),

    'all phones agree with the server': () => {
      for (const phone of phones) {
        const book = phone.book();
        assert.deepEqual(phone.refused(), []);
        assert.deepEqual(
          byId(book.checkIns.all(), row => row.count),
          byId(checkIns, row => row.count),
        );
        assert.deepEqual(
          byId(book.tickets.all(), row => row.status),
          byId(tickets, row => row.status),
        );
        assert.equal(headcount(book, night).inside, dashboard.inside);
      }
    },
  };
};
