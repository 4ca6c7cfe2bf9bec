// The package's own types need Node's, which the app does not load.
declare module 'react-native-udp' {
  import type {Buffer} from 'buffer';

  type UdpSocket = {
    bind(port: number): void;
    setBroadcast(allowed: boolean): void;
    send(
      message: Buffer,
      offset: number,
      length: number,
      port: number,
      address: string,
      callback: (error?: Error) => void,
    ): void;
    close(callback: () => void): void;
    on(event: 'listening', listener: () => void): void;
    on(event: 'error', listener: (error: Error) => void): void;
    on(
      event: 'message',
      listener: (message: Buffer, sender: {address: string}) => void,
    ): void;
  };

  const UdpSockets: {createSocket(options: {type: 'udp4'}): UdpSocket};
  export default UdpSockets;
}
