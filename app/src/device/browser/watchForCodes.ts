import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import {delay} from 'es-toolkit';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const FRAME_GAP_MS = 80;

// Left alone, the library fetches its reader from a CDN.
prepareZXingModule({overrides: {locateFile: () => readerUrl}});

export const watchForCodes = async (
  video: HTMLVideoElement,
  onCode: (code: string) => void,
  signal: AbortSignal,
) => {
  // Other platforms' tickets carry more than QR codes.
  const detector = new BarcodeDetector({
    formats: [
      'qr_code',
      'aztec',
      'data_matrix',
      'pdf417',
      'code_128',
      'code_39',
      'ean_13',
    ],
  });
  while (!signal.aborted) {
    const hasFrame = video.readyState >= video.HAVE_CURRENT_DATA;
    const [code] = hasFrame ? await detector.detect(video) : [];
    if (code && !signal.aborted) onCode(code.rawValue);
    await delay(FRAME_GAP_MS);
  }
};
