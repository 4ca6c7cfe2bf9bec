import {noop} from 'es-toolkit';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the camera's session on every render.
const FORMATS: TargetBarcodeFormat[] = [
  'qr-code',
  'aztec',
  'data-matrix',
  'pdf-417',
  'code-128',
  'code-39',
  'ean-13',
];

/** Android reads codes with ML Kit. iOS has a file of its own beside this one. */
export const useCodeOutput = (onCode: (code: string) => void) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes => {
      for (const {rawValue} of barcodes) if (rawValue) onCode(rawValue);
    },
    // Concerns one frame, and the next is on its way.
    onError: noop,
  });
