import {
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would rebuild the camera's session on every render.
const TYPES: ScannedObjectType[] = [
  'qr',
  'aztec',
  'data-matrix',
  'pdf-417',
  'code-128',
  'code-39',
  'ean-13',
];

/** iOS reads codes by itself, so ML Kit is not linked there. */
export const useCodeOutput = (onCode: (code: string) => void) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects => {
      for (const {value} of objects.filter(isScannedCode)) {
        if (value) onCode(value);
      }
    },
  });
