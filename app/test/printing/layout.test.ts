import fc from 'fast-check';
import QRCode from 'qrcode';
import {layOut} from '../../src/printing/layout';
import {printableText} from '../../src/printing/printableText';

const columns = fc.constantFrom(30, 32, 42, 48, 69);
const words = fc.oneof(
  fc.string({unit: 'binary', maxLength: 120, size: 'max'}),
  fc.string({maxLength: 120, size: 'max'}),
  fc.lorem({maxCount: 20}),
);
const unspaced = text => text.replace(/ /g, '');

test('any text fits the paper, and none of it is lost', () => {
  fc.assert(
    fc.property(words, words, columns, (label, value, width) => {
      const lines = layOut(
        [
          {kind: 'title', text: label},
          {kind: 'row', label, value},
        ],
        width,
      );
      for (const {text, scale} of lines) {
        expect(text.length * scale).toBeLessThanOrEqual(width);
        expect(text).not.toMatch(/\p{Cc}/u);
      }
      expect(unspaced(lines.map(line => line.text).join(''))).toBe(
        unspaced([label, label, value].map(printableText).join('')),
      );
    }),
    {seed: 5, numRuns: 300},
  );
});

test.each([16, 60, 200, 667, 1000])(
  'a code of %i characters fits the narrowest paper',
  length => {
    const code = 'x'.repeat(length);
    const {cellSize} = layOut([{kind: 'qr', code}], 30)[1];
    const {modules} = QRCode.create(code, {errorCorrectionLevel: 'M'});

    expect(modules.size * cellSize).toBeLessThanOrEqual(360);
    expect(modules.size * cellSize).toBeGreaterThan(180);
  },
);
