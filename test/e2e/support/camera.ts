import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PNG} from 'pngjs';
import QRCode from 'qrcode';

const SIDE = 640;
const WHITE = 255;
const DARK = 40;
const HEADER = Buffer.from(
  `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
);
const NO_COLOUR = Buffer.alloc((SIDE * SIDE) / 2, 128);

const frameOf = ({width = 0, height = 0, data = []}) => {
  const brightness = Buffer.alloc(SIDE * SIDE, width ? WHITE : DARK);
  const corner = ((SIDE - height) >> 1) * SIDE + ((SIDE - width) >> 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      brightness[corner + y * SIDE + x] = data[(y * width + x) * 4];
    }
  }
  return Buffer.concat([HEADER, brightness, NO_COLOUR]);
};

/**
 * Chromium plays a one-frame film as its camera, and reads the file for every
 * frame. So writing over it changes what an open scanner sees.
 */
export const createCamera = () => {
  const folder = mkdtempSync(join(tmpdir(), 'ropeline-camera-'));
  const film = join(folder, 'camera.y4m');
  writeFileSync(film, frameOf({}));
  const draw = picture => writeFileSync(film, frameOf(picture), {flag: 'r+'});
  const showPng = png => draw(PNG.sync.read(png));

  return {
    chromiumArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
    show: async code => showPng(await QRCode.toBuffer(code, {width: 400})),
    showPng,
    clear: () => draw({}),
    remove: () => rmSync(folder, {recursive: true}),
  };
};
