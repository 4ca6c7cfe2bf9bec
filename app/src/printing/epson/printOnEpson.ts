import {delay} from 'es-toolkit';
import TcpSocket from 'react-native-tcp-socket';
import {PrinterError, type PrinterFault} from '../printers';
import type {Receipt} from '../receipt';
import {epsonBytes} from './epsonBytes';

const PRINT_PORT = 9100;
// Whole seconds, because iOS rounds down.
const CONNECT_TIMEOUT_MS = 2000;
const STATUS_TIMEOUT_MS = 1500;
const SEND_TIMEOUT_MS = 10_000;
const RETRIES = 2;
const RETRY_PAUSE_MS = 400;

/** DLE EOT 2 and 4: why the printer is offline, and its paper sensors. */
const STATUS_QUERY = Uint8Array.of(0x10, 0x04, 2, 0x10, 0x04, 4);

const isStatusByte = (byte: number) => (byte & 0x93) === 0x12;

const faultIn = (offlineCause: number, paper: number) => {
  if (offlineCause & 0x04) return 'coverOpen';
  if (offlineCause & 0x20 || paper & 0x60) return 'outOfPaper';
  return null;
};

/** One connection a job, because the printer serves one phone at a time. */
const sendJob = (bytes: Uint8Array, host: string, port: number) =>
  new Promise<PrinterFault | null>(resolve => {
    let faultIfCutOff: PrinterFault = 'notFound';
    let deadline: ReturnType<typeof setTimeout> | undefined;
    const status: number[] = [];

    const finish = (fault: PrinterFault | null) => {
      clearTimeout(deadline);
      socket.destroy();
      resolve(fault);
    };
    const cutOff = () => finish(faultIfCutOff);
    const allow = (timeoutMs: number, fault: PrinterFault) => {
      faultIfCutOff = fault;
      clearTimeout(deadline);
      deadline = setTimeout(cutOff, timeoutMs);
    };

    const readStatus = (data: string | Uint8Array) => {
      status.push(...[...data].map(Number).filter(isStatusByte));
      const [offlineCause, paper] = status;
      if (!offlineCause || !paper || socket.destroyed) return;
      socket.off('data', readStatus);

      const fault = faultIn(offlineCause, paper);
      if (fault) return finish(fault);
      allow(SEND_TIMEOUT_MS, 'failed');
      // Android drops pending writes on close, so wait for this one.
      socket.write(bytes, undefined, error => finish(error ? 'failed' : null));
    };

    const socket = TcpSocket.createConnection(
      {host, port, connectTimeout: CONNECT_TIMEOUT_MS},
      () => {
        allow(STATUS_TIMEOUT_MS, 'busy');
        socket.write(STATUS_QUERY);
      },
    );
    socket.on('data', readStatus).on('error', cutOff).on('close', cutOff);
  });

/** Both come before any of the receipt is sent, so it cannot print twice. */
const isWorthRetrying = (fault: PrinterFault) =>
  fault === 'notFound' || fault === 'busy';

export const printOnEpson = async (receipt: Receipt, address: string) => {
  const [host = '', port = PRINT_PORT] = address.split(':');
  const bytes = epsonBytes(receipt);

  for (let retriesLeft = RETRIES; ; retriesLeft--) {
    const fault = await sendJob(bytes, host, Number(port));
    if (!fault) return;
    if (!retriesLeft || !isWorthRetrying(fault)) throw new PrinterError(fault);
    await delay(RETRY_PAUSE_MS);
  }
};
