import {once} from 'node:events';
import net from 'node:net';
import {readEscPos} from './escPosReader';

const ALL_WELL = 0x12;

/** An Epson's print port. It answers status questions and keeps the rest. */
export const startEpson = async () => {
  const closings = [];
  const jobs = [];
  let asking = 0;

  const server = net.createServer(socket => {
    if (epson.connectionsToDrop-- > 0) return socket.destroy();
    let received = Buffer.alloc(0);
    epson.mostAtOnce = Math.max(epson.mostAtOnce, ++asking);
    socket.on('data', data => {
      const hadJob = received.length > 0;
      received = Buffer.concat([received, data]);
      while (received[0] === 0x10 && received[1] === 0x04) {
        const bits = epson.statusBits[received[2]];
        if (!epson.silent) socket.write(Uint8Array.of(ALL_WELL | bits));
        received = received.subarray(3);
      }
      if (!hadJob && received.length > 0) asking--;
    });
    socket.on('close', () => received.length > 0 && jobs.push(received));
    closings.push(once(socket, 'close'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const epson = {
    address: `127.0.0.1:${server.address().port}`,
    /** By the number of the status question. */
    statusBits: {},
    silent: false,
    connectionsToDrop: 0,
    /** The most connections that were open and yet to send their job. */
    mostAtOnce: 0,
    /** Waits for the phone to hang up, which it must always do. */
    papers: async () => {
      await Promise.all(closings);
      return jobs.map(readEscPos);
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
  return epson;
};
