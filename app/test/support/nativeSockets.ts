import dgram from 'node:dgram';
import net from 'node:net';
import {DeviceEventEmitter} from 'react-native';

// The native halves of the two socket libraries, on Node's sockets. They reach
// loopback only, so no test can call a real printer or sweep a real network.

const assertLoopback = host => {
  if (!net.isIPv4(host) || !host.startsWith('127.')) {
    throw new Error(`Tests reach loopback only, not ${host}`);
  }
};

const tcp = new Map();

export const TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect(id, host, port) {
    assertLoopback(host);
    const emit = (name, more) => DeviceEventEmitter.emit(name, {id, ...more});
    const socket = net
      .connect(port, host, () => emit('connect', {connection: {}}))
      .on('data', data => emit('data', {data: data.toString('base64')}))
      .on('error', error => emit('error', {error: error.message}))
      .on('close', () => emit('close', {}));
    tcp.set(id, socket);
  },
  write(id, base64, msgId) {
    tcp.get(id).write(base64, 'base64', error => {
      DeviceEventEmitter.emit('written', {id, msgId, err: error?.message});
    });
  },
  destroy: id => tcp.get(id).destroy(),
};

const udp = new Map();

export const UdpSockets = {
  createSocket(id) {
    const socket = dgram.createSocket('udp4', (data, sender) =>
      DeviceEventEmitter.emit(`udp-${id}-data`, {
        ...sender,
        data: data.toString('base64'),
      }),
    );
    udp.set(id, socket);
  },
  bind(id, port, _address, _options, done) {
    const socket = udp.get(id);
    socket.bind(port, '127.0.0.1', () => done(null, socket.address()));
  },
  setBroadcast: (_id, _allowed, done) => done(),
  send(id, base64, port, host, done) {
    assertLoopback(host);
    udp.get(id).send(Buffer.from(base64, 'base64'), port, host, done);
  },
  close: (id, done) => udp.get(id).close(done),
};
