import {crc32, deflateSync} from 'node:zlib';
import QRCode from 'qrcode';

const MARGIN = 4;
/** At one bit a pixel, a module is then two whole bytes wide. */
const MODULE_PIXELS = 16;
const MODULE_BYTES = MODULE_PIXELS / 8;
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const ONE_BIT_GREY = Buffer.from([1, 0, 0, 0, 0]);

const uint32 = (value: number) => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

const chunk = (type: string, ...data: Buffer[]) => {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return [uint32(body.length - type.length), body, uint32(crc32(body))];
};

/**
 * A black-on-white QR code. The library's own full-colour PNG costs about 7 ms,
 * which during a rush of orders would come out of the doors' time.
 */
export const qrPng = (text: string) => {
  const {modules} = QRCode.create(text);
  const across = modules.size + 2 * MARGIN;
  const scanlines = Array.from({length: across}, (_, y) => {
    // The first byte of a line names its filter: none.
    const line = Buffer.alloc(1 + across * MODULE_BYTES).fill(0xff, 1);
    const row = y - MARGIN;
    for (let column = 0; column < modules.size; column++) {
      const start = 1 + (column + MARGIN) * MODULE_BYTES;
      if (row >= 0 && row < modules.size && modules.get(row, column))
        line.fill(0, start, start + MODULE_BYTES);
    }
    return Buffer.alloc(line.length * MODULE_PIXELS, line);
  });
  const side = uint32(across * MODULE_PIXELS);
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', side, side, ONE_BIT_GREY),
    ...chunk('IDAT', deflateSync(Buffer.concat(scanlines), {level: 1})),
    ...chunk('IEND'),
  ]);
};
