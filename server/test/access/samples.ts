import {randomUUID} from 'node:crypto';
import {addNights} from '@ropeline/core/nights';
import {once} from 'es-toolkit';
import {
  cardCover,
  connectGateway,
  turnOnTerminal,
} from '../../../test/support/checkout';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../../../test/support/rows';
import {FRIDAY, friday} from '../../../test/support/times';
import {openVenue} from '../../../test/support/venue';

export const unique = () => randomUUID().slice(0, 8);

/** A club that makes a fresh row of each kind on demand, and gives its id. */
export const sampleClub = async server => {
  const club = await openVenue(server);
  const {owner} = club;
  const idOf =
    make =>
    async (...args) =>
      (await make(...args)).id;
  const own = (staff, role) =>
    staff.member.role === role ? staff.member.id : null;
  const cashierFor = staff => (staff.member.role === 'door' ? staff : owner);
  let nights = 0;
  const freeNight = () => addNights(FRIDAY, ++nights);
  const takeCards = once(() =>
    Promise.all([addCover(club), connectGateway(club), turnOnTerminal(club)]),
  );

  return {
    ...club,
    freeNight,
    takeCards,
    eventWithType: fields => addEvent(club, fields),
    event: idOf(fields => addEvent(club, fields)),
    ticketType: idOf(async () => (await addEvent(club)).ticketType),
    ticket: idOf(async () => addTicket(club, await addEvent(club))),
    mailedTicket: idOf(async () => {
      const {id, ticketType} = await addEvent(club);
      await owner.post(`/events/${id}/comps`, {
        localId: randomUUID(),
        ticketTypeId: ticketType.id,
        quantity: 1,
        name: 'Guest',
        email: `${unique()}@example.com`,
        phone: '+12125550142',
      });
      return (await club.rows('tickets')).find(({eventId}) => eventId === id);
    }),
    entry: idOf(staff =>
      addEntry(club, {promoterMemberId: own(staff, 'promoter')}),
    ),
    reservation: staff =>
      addReservation(club, {serverMemberId: own(staff, 'server')}),
    customer: async () => (await addEntry(club)).customerId,
    table: idOf(() => club.insert('tables', {label: unique(), capacity: 6})),
    cover: idOf(() =>
      addCover(club, {daysOfWeek: [], specificDate: freeNight()}),
    ),
    promotion: idOf(() => addPromotion(club)),
    member: idOf(async role => (await club.hire(role)).member),
    promoter: async staff =>
      own(staff, 'promoter') ?? (await club.hire('promoter')).member.id,
    invite: idOf(() =>
      club.insert('invites', {
        email: `${unique()}@example.com`,
        displayName: 'Invited',
        role: 'door',
        invitedBy: owner.member.id,
        expiresAt: friday('05:00'),
      }),
    ),
    flag: idOf(() =>
      club.insert('flags', {
        localId: randomUUID(),
        kind: 'late_sync',
        night: FRIDAY,
        memberId: owner.member.id,
        at: friday('23:00'),
        detail: {},
      }),
    ),
    cashSale: idOf(staff =>
      club.insert('sales', {
        night: FRIDAY,
        kind: 'cover_ga',
        heads: 1,
        amountCents: 2000,
        method: 'cash',
        status: 'paid',
        memberId: cashierFor(staff).member.id,
        createdAt: friday('23:00'),
      }),
    ),
    pendingCard: async staff => {
      await takeCards();
      const sale = cardCover({readerId: null});
      await cashierFor(staff).post('/sales', sale);
      return sale.localId;
    },
  };
};
