// Runs outside Jest, whose React Native set-up the server cannot live in.
// Whatever a test needs in the venue is made here and sent to it.
import {cashCover, send} from '../../../test/support/operations';
import {
  addCover,
  addEntry,
  addEvent,
  addReservation,
  addTicket,
} from '../../../test/support/rows';
import {startTestServer} from '../../../test/support/testServer';
import {openVenue, PASSWORD} from '../../../test/support/venue';

const server = await startTestServer();
process.once('disconnect', () => server.stop());

const club = await openVenue(server);
const door = await club.hire('door');
const promoter = await club.hire('promoter');
const event = await addEvent(club);
const sale = cashCover(1, 0, 2000);
await addEntry(club);
await addCover(club);
await send(door, sale);

process.send({
  url: server.url,
  venueName: club.venue.name,
  emails: {owner: club.owner.user.email, door: door.user.email},
  password: PASSWORD,
  cashierId: door.member.id,
  promoterId: promoter.member.id,
  saleId: sale.localId,
  ticket: await addTicket(club, event),
  reservation: await addReservation(club),
});
