import {expect} from '@playwright/test';
import {answer, button, field, group, swipe, text} from '../support/actions';

/** 'Scan', 'Guest list', 'Reservations' or 'GA', in an open hub. */
export const openDoorTab = (page, name) =>
  page.getByRole('tab', {name}).click();

export const scanResult = page =>
  page.getByRole('alert', {name: 'Scan result'});

const COLOURS = {
  green: 'rgb(31, 197, 102)',
  amber: 'rgb(255, 193, 7)',
  red: 'rgb(198, 40, 40)',
};

export const expectColour = (page, colour) =>
  expect(scanResult(page)).toHaveCSS('background-color', COLOURS[colour]);

export const typeCode = async (page, code) => {
  await field(page, 'Ticket code').fill(code);
  await field(page, 'Ticket code').press('Enter');
};

/** Expects a scan's words, and waits for the screen to be free again. */
export const expectVerdict = async (page, words = 'Checked in') => {
  await expect(scanResult(page)).toContainText(words);
  if (words !== 'Checked in') await button(page, 'Next guest').click();
  await expect(scanResult(page)).toBeHidden();
};

export const scanByTyping = async (page, code, words?) => {
  await typeCode(page, code);
  await expectVerdict(page, words);
};

export const searchDoor = (page, words) =>
  field(page, 'Search name or phone').fill(words);

/** Give `count` when more than one is awaited. */
export const swipeIn = async (page, name, count?) => {
  await swipe(group(page, name), 'right');
  if (count) await answer(page, `Check in ${count}`);
};

export const tapGa = async (page, {men = 0, women = 0}) => {
  for (let tap = 0; tap < men + women; tap++)
    await button(page, tap < men ? 'Add a man' : 'Add a woman').click();
};

/** The counter, a snapshot or a total: `expectFigure(page, 'Inside', '9 of 10')`. */
export const expectFigure = (page, label, value) =>
  expect(group(page, `${label}: ${value}`)).toBeVisible();

export const openCharge = page => button(page, /^Charge cover/).click();

/** In an open Charge, with an amount such as '$20.00'. */
export const takeCash = async (page, amount) => {
  await expectFigure(page, 'Total', amount);
  await answer(page, 'Cash');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(text(page, `${amount} paid in cash`)).toBeVisible();
};

/** On the GA tab: counts the heads in and takes their cover. */
export const takeCashCover = async (page, heads, amount) => {
  await tapGa(page, heads);
  await openCharge(page);
  await takeCash(page, amount);
};

export const expectPending = (page, count) =>
  expect(text(page, `Offline – ${count} pending`)).toBeVisible();

export const expectOnline = page =>
  expect(text(page, /^Offline/)).toHaveCount(0);

/** Also how a door learns at once that the server's clock was moved. */
export const syncNow = async page => {
  await expect(page.getByRole('tablist')).toBeVisible();
  await button(page, /^(Sync status|Offline)/).click();
  const answered = page.waitForResponse('**/sync');
  await answer(page, 'Sync now');
  await answered;
  await expect(button(page, 'Sync now')).toBeEnabled();
  await answer(page, 'Close');
};
