import {formatAmount} from '@ropeline/core/money';
import QRCode from 'react-native-qrcode-svg';
import type {Receipt, ReceiptBlock} from '../../printing/receipt';

const Block = ({block}: {block: ReceiptBlock}) => {
  switch (block.kind) {
    case 'title':
      return <h1>{block.text}</h1>;
    case 'text':
      return <p data-bold={block.bold}>{block.text}</p>;
    case 'row':
    case 'amount':
      return (
        <dl data-bold={block.bold}>
          <dt>{block.label}</dt>
          <dd>
            {block.kind === 'row'
              ? block.value
              : formatAmount(block.amountCents, block.currency)}
          </dd>
        </dl>
      );
    case 'rule':
      return <hr />;
    case 'qr':
      return (
        <figure>
          <QRCode value={block.code} size={150} />
        </figure>
      );
  }
};

export const ReceiptPage = ({receipt}: {receipt: Receipt}) => (
  <main style={{maxWidth: `${receipt.paperWidth}mm`}}>
    <style>{css}</style>
    {receipt.blocks.map((block, index) => (
      <Block key={index} block={block} />
    ))}
  </main>
);

// With no page margin the browser prints no address or date round the receipt.
const css = `
  @page {margin: 0}
  * {box-sizing: border-box; margin: 0}
  main {margin: 0 auto; padding: 6mm 4mm; font: 10pt/1.45 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere}
  h1 {font-size: 16pt; line-height: 1.2; margin-bottom: 1mm}
  dl {display: flex; flex-wrap: wrap; column-gap: 3mm}
  dt {text-align: left}
  dd {margin-left: auto; text-align: right; font-variant-numeric: tabular-nums}
  hr {border: 0; border-top: 1px dashed; color: inherit; margin: 2mm 0}
  figure {margin: 5mm 0 3mm; break-inside: avoid}
  [data-bold=true] {font-weight: 700}
`;
