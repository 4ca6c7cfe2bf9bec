import {Buffer} from 'buffer';
import UdpSockets from 'react-native-udp';
import {PrinterError} from '../printers';

export type LanTarget = {host: string; port: number};

export const EPSON_DISCOVERY_PORT = 3289;

const QUERY = Buffer.from('EPSONQ\x03\0\0\0\0\0\0\0', 'latin1');
const REPLY_START = 'EPSONq\x03';
const MODEL_OFFSET = 19;
// Datagrams get lost on a crowded network, so the question goes out again.
const ROUNDS = 3;
const ROUND_MS = 700;

const modelIn = (datagram: Buffer) => {
  const reply = datagram.toString('latin1');
  return reply.startsWith(REPLY_START)
    ? /^[ -~]{1,32}/.exec(reply.slice(MODEL_OFFSET))?.[0]
    : undefined;
};

// Most addresses of a network belong to nothing, and sending to them may fail.
const ignoreUnreachable = () => {};

export const discoverEpsons = (
  targets: LanTarget[],
  onFound: (found: {model: string; address: string}) => void,
) =>
  new Promise<void>((resolve, reject) => {
    const socket = UdpSockets.createSocket({type: 'udp4'});
    const answered = new Set<string>();

    const ask = (roundsLeft: number) => {
      if (!roundsLeft) return socket.close(resolve);
      for (const {host, port} of targets) {
        socket.send(QUERY, 0, QUERY.length, port, host, ignoreUnreachable);
      }
      setTimeout(() => ask(roundsLeft - 1), ROUND_MS);
    };

    socket.on('message', (datagram, {address}) => {
      const model = modelIn(datagram);
      if (!model || answered.has(address)) return;
      answered.add(address);
      onFound({model, address});
    });
    socket.on('error', error => reject(new PrinterError('failed', error)));
    socket.on('listening', () => {
      socket.setBroadcast(true);
      ask(ROUNDS);
    });
    socket.bind(0);
  });
