// Runs outside Jest, whose React Native set-up the server cannot live in.
// Whatever a test needs in the venue is made here and sent to it.
import {addEvent, addTicket} from '../../../test/support/rows';
import {startTestServer} from '../../../test/support/testServer';
import {openVenue, PASSWORD} from '../../../test/support/venue';

const server = await startTestServer();
process.once('disconnect', () => server.stop());

const club = await openVenue(server);
const door = await club.hire('door');
const ticket = await addTicket(club, await addEvent(club));

process.send({
  url: server.url,
  venueName: club.owner.venue.name,
  doorEmail: door.user.email,
  ticketCode: ticket.code,
  password: PASSWORD,
});
