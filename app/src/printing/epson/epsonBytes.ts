import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import {Buffer} from 'buffer';
import {layOut} from '../layout';
import type {Receipt} from '../receipt';

/** The encoder writes a QR code as Latin-1, and scanners read UTF-8. */
const asUtf8Bytes = (code: string) => Buffer.from(code).toString('latin1');

export const epsonBytes = ({blocks, paperWidth}: Receipt) => {
  const encoder = new ReceiptPrinterEncoder({
    printerModel: 'epson-tm-t88v',
    codepageCandidates: ['cp437', 'windows1252', 'cp852', 'cp866'],
  })
    .initialize()
    .codepage('auto');

  for (const line of layOut(blocks, paperWidth === 58 ? 30 : 42)) {
    if (line.kind === 'text') {
      encoder.bold(line.bold).size(line.scale, line.scale).line(line.text);
    } else {
      encoder
        .align('center')
        .qrcode(asUtf8Bytes(line.code), {size: line.cellSize, errorlevel: 'm'})
        .align('left');
    }
  }
  return encoder.cut('partial').encode();
};
