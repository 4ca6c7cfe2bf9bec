import {PNG} from 'pngjs';
import QRCode from 'qrcode';

const MARGIN = 4;
const MODULE_PIXELS = 8;
const [BLACK, WHITE] = [0, 255];
const PLAIN_GREY = {
  colorType: 0,
  inputColorType: 0,
  filterType: 0,
  deflateLevel: 1,
  deflateStrategy: 0,
} as const;

/**
 * A black-on-white QR code. The QR library's own full-colour picture takes five
 * times as long, which in a rush of orders would come out of the doors' time.
 */
export const qrPng = (text: string) => {
  const {modules} = QRCode.create(text);
  const side = (modules.size + 2 * MARGIN) * MODULE_PIXELS;
  const data = Buffer.alloc(side * side, WHITE);
  modules.data.forEach((isDark, index) => {
    if (!isDark) return;
    const left = (MARGIN + (index % modules.size)) * MODULE_PIXELS;
    const top = (MARGIN + Math.floor(index / modules.size)) * MODULE_PIXELS;
    for (let y = top; y < top + MODULE_PIXELS; y++)
      for (let x = left; x < left + MODULE_PIXELS; x++)
        data[y * side + x] = BLACK;
  });
  return PNG.sync.write({width: side, height: side, data} as PNG, PLAIN_GREY);
};
