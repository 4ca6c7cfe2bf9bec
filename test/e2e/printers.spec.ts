import {
  answer,
  button,
  expectAccessible,
  fillIn,
  group,
  heading,
  signIn,
  text,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {connectPrinter, failPrinter, printedReceipts} from './support/printer';
import {openVenue} from '../support/venue';

test('door staff add a printer by address, test it and learn why it fails', async ({
  page,
  club,
}) => {
  await signIn(page, await club.hire('door'), 'settings');
  await text(page, /^Printers$/).click();
  await expect(heading(page, 'No printer yet')).toBeVisible();

  await button(page, 'Add by address').click();
  await fillIn(page, {'IP address': '127.0.0.256'});
  await answer(page, 'Add printer');
  await expect(text(page, 'Enter an IP address')).toBeVisible();
  await fillIn(page, {'IP address': ' 127.0.0.9 '});
  await answer(page, 'Add printer');
  await expect(group(page, 'Recording printer')).toContainText('127.0.0.9');
  await expectAccessible(page);

  await failPrinter(page, 'outOfPaper');
  await button(page, 'Test print').click();
  await expect(text(page, 'out of paper')).toBeVisible();
  expect(await printedReceipts(page)).toEqual([]);

  await failPrinter(page, null);
  await button(page, 'Test print').click();
  await expect(text(page, 'Receipt sent to Recording printer')).toBeVisible();
  expect(await printedReceipts(page)).toEqual([
    expect.stringContaining('Paper width 80 mm'),
  ]);
});

test('a device keeps its default, and the browser prints a name as text', async ({
  page,
  server,
}) => {
  const name = '<img src=x> & Bar';
  const {owner} = await openVenue(server, {name});
  await signIn(page, owner, 'settings/printers');
  await connectPrinter(page);

  await button(page, 'Find printers').click();
  await button(page, 'Add Browser print dialog').click();
  const dialog = group(page, 'Browser print dialog');
  await dialog.getByRole('radio', {name: '58 mm'}).click();
  await button(dialog, 'Make default').click();
  await button(dialog, 'Test print').click();

  const paper = page.frameLocator('iframe[name=receipt]');
  await expect(paper.locator('h1')).toHaveText(name);
  await expect(paper.locator('figure svg')).toBeAttached();

  await page.reload();
  await expect(dialog).toContainText('Default');
  await expect(dialog.getByRole('radio', {name: '58 mm'})).toBeChecked();

  await button(page, 'Remove Browser print dialog').click();
  await answer(page, 'Remove');
  await expect(group(page, 'Recording printer')).toContainText('Default');
});
