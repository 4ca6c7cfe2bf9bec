// Runs outside Jest, whose React Native set-up the server cannot live in.
import {extremeVenue} from '../../../test/screens/venues';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
process.once('disconnect', () => server.stop());

process.send({url: server.url, ...(await extremeVenue(server))});
