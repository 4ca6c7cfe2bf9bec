import {expect} from '@playwright/test';
import {formatAmount} from '../../../core/src/money';
import {button, group} from './actions';

/** Makes the recording printer this device's own, and returns to the open screen. */
export const connectPrinter = async page => {
  const openScreen = page.url();
  await page.goto('/app/settings/printers');
  await button(page, 'Find printers').click();
  await button(page, 'Add Recording printer').click();
  await expect(group(page, 'Recording printer')).toContainText('Default');
  await page.goto(openScreen);
};

/** Takes a fault such as 'outOfPaper', or null to mend it. */
export const failPrinter = (page, fault) =>
  page.evaluate(reason => (globalThis.recordingPrinter.fault = reason), fault);

const asText = block => {
  switch (block.kind) {
    case 'row':
      return `${block.label} ${block.value}`;
    case 'amount':
      return `${block.label} ${formatAmount(block.amountCents, block.currency)}`;
    case 'qr':
      return `QR ${block.code}`;
    case 'rule':
      return '---';
    default:
      return block.text;
  }
};

/** What has been printed since the page loaded, one block a line. */
export const printedReceipts = async page => {
  const receipts = await page.evaluate(
    () => globalThis.recordingPrinter.receipts,
  );
  return receipts.map(({blocks}) => blocks.map(asText).join('\n'));
};
