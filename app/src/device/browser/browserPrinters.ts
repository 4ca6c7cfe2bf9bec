import {createElement} from 'react';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {i18n} from '../../locales/i18n';
import {PrinterError, type Printers} from '../../printing/printers';
import {ReceiptPage} from './ReceiptPage';

const DIALOG_ID = 'dialog';

// Some browsers return from print() while their dialog still reads the frame,
// so each frame stays until the next receipt.
let removeLastFrame = () => {};

export const browserPrinters: Printers = {
  atAddress: null,

  discover: async onFound =>
    onFound({
      id: DIALOG_ID,
      name: i18n.t('printers.dialog'),
      link: 'dialog',
      address: null,
      paperWidth: 80,
      paperWidths: [58, 80, 112],
    }),

  print: async (receipt, printerId) => {
    if (printerId !== DIALOG_ID) throw new PrinterError('notFound');
    removeLastFrame();

    const frame = document.createElement('iframe');
    frame.name = 'receipt';
    frame.style.cssText = 'position:fixed;top:0;visibility:hidden';
    document.body.append(frame);
    const page = frame.contentWindow;
    if (!page) throw new PrinterError('failed');

    const root = createRoot(page.document.body);
    removeLastFrame = () => {
      root.unmount();
      frame.remove();
    };
    flushSync(() => root.render(createElement(ReceiptPage, {receipt})));
    page.print();
  },
};
