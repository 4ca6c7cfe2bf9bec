import {Buffer} from 'buffer';
import {clamp} from 'es-toolkit';
import {printableAmount, printableText} from './printableText';
import type {ReceiptBlock} from './receipt';

/** Text comes padded to its place, so a driver prints it from the left edge. */
type PrintedLine =
  | {kind: 'text'; text: string; bold: boolean; scale: 1 | 2}
  | {kind: 'qr'; code: string; cellSize: number};

const DOTS_PER_COLUMN = 12;
const LARGEST_QR_CELL = 8;

const wrap = (text: string, columns: number) =>
  Array.from(
    text.match(
      new RegExp(`\\S.{0,${columns - 1}}(?= |$)|\\S{${columns}}`, 'g'),
    ) ?? [''],
  );

const centred = (text: string, columns: number) =>
  wrap(printableText(text), columns).map(line =>
    line.padStart(Math.floor((columns + line.length) / 2)),
  );

/** The value ends the label's last line, or goes below when it does not fit. */
const justified = (label: string, value: string, columns: number) => {
  const lines = wrap(printableText(label), columns);
  const last = lines.pop() ?? '';
  return last.length + value.length < columns
    ? [...lines, last + value.padStart(columns - last.length)]
    : [
        ...lines,
        last,
        ...wrap(value, columns).map(line => line.padStart(columns)),
      ];
};

/** A printer leaves out a QR code that is wider than its paper. */
const qrCellSize = (code: string, columns: number) => {
  const mostCellsAcross = 21 + 3.3 * Math.sqrt(Buffer.byteLength(code));
  const fitting = Math.floor((columns * DOTS_PER_COLUMN) / mostCellsAcross);
  return clamp(fitting, 1, LARGEST_QR_CELL);
};

const styled = (lines: string[], bold = false, scale: 1 | 2 = 1) =>
  lines.map((text): PrintedLine => ({kind: 'text', text, bold, scale}));

const layOutBlock = (block: ReceiptBlock, columns: number): PrintedLine[] => {
  switch (block.kind) {
    case 'title':
      return styled(centred(block.text, Math.floor(columns / 2)), true, 2);
    case 'text':
      return styled(centred(block.text, columns), block.bold);
    case 'row':
    case 'amount': {
      const value =
        block.kind === 'row'
          ? printableText(block.value)
          : printableAmount(block.amountCents, block.currency);
      return styled(justified(block.label, value, columns), block.bold);
    }
    case 'rule':
      return styled(['-'.repeat(columns)]);
    case 'qr':
      return [
        ...styled(['']),
        {...block, cellSize: qrCellSize(block.code, columns)},
        ...styled(['']),
      ];
  }
};

export const layOut = (blocks: ReceiptBlock[], columns: number) =>
  blocks.flatMap(block => layOutBlock(block, columns));
