import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {PASSWORD} from '../../support/venue';

export const LAPTOP = {width: 1280, height: 800};

// Screens beneath the open one stay in the page, hidden. These skip them.
export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: true});
export const heading = (scope, name) =>
  scope.getByRole('heading', {name, exact: true});
export const field = (scope, label) =>
  scope.getByLabel(label, {exact: true}).filter({visible: true});
export const text = (scope, words) =>
  scope.getByText(words).filter({visible: true});
/** A person's row, a detail row, a stepper or a titled card. */
export const group = (scope, name) =>
  scope.getByRole('group', {name, exact: true});
export const tile = (scope, label) => field(scope, new RegExp(`^${label}: `));

export const fillIn = async (scope, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await field(scope, label).fill(value);
  }
};

/** Picks from a select field. */
export const choose = async (page, label, option) => {
  await button(page, new RegExp(`^${label}: `)).click();
  const sheet = page.getByRole('dialog', {name: label, exact: true});
  await expect(sheet).toBeVisible();
  const search = sheet.getByRole('searchbox');
  if (await search.isVisible()) await search.fill(option);
  await sheet.getByRole('radio', {name: option}).first().click();
};

/** Presses a button in the topmost dialog or sheet. */
export const answer = (page, label) =>
  button(page.getByRole('dialog').last(), label).click();

export const openTab = (page, name) =>
  page.getByRole('navigation').getByRole('link', {name}).click();

export const enterPassword = async (page, email, password = PASSWORD) => {
  await fillIn(page, {'E-mail': email, Password: password});
  await button(page, 'Sign in').click();
};

/** Takes `club.owner` or a hired member, and ends at their home or at `path`. */
export const signIn = async (page, {user, venue, password}, path?) => {
  await page.goto('/app/');
  await enterPassword(page, user.email, password);
  await page.getByRole('button', {name: venue.name}).click();
  await expect(page).not.toHaveURL(/\/venues$/);
  if (path) await page.goto(`/app/${path}`);
};

export const swipe = async (row, direction: 'left' | 'right') => {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, width, height} = await row.boundingBox();
  const [from, to] = direction === 'right' ? [0.1, 0.7] : [0.65, 0.05];
  await mouse.move(x + width * from, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * to, y + height / 2, {steps: 12});
  await mouse.up();
};

/** Needs `test.use({serviceWorkers: 'allow'})`. The page can then reload offline. */
export const waitUntilInstalled = page =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

export const accessibilityFindings = async page => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
};

export const expectAccessible = async page =>
  expect(await accessibilityFindings(page)).toEqual([]);
