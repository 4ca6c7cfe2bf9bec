import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {escapeRegExp} from 'es-toolkit';
import {parseCsv} from '../../support/csv';
import {answer, button, fillIn, group, openTab, tile} from '../support/actions';

export const openDashboard = page => openTab(page, 'Dashboard');

/** `expectTile(page, 'Guest list', '4, 3 arrived')` checks how the tile starts. */
export const expectTile = (page, label, start) =>
  expect(tile(page, label)).toHaveAccessibleName(
    new RegExp(`^${label}: ${escapeRegExp(start)}(?!,?\\d)`),
  );

/** On the dashboard or in Reports, such as `{'GA covers': '$75.00'}`. */
export const expectRevenueByType = async (page, amountsByType) => {
  const card = group(page, 'Revenue by type');
  for (const [type, amount] of Object.entries(amountsByType)) {
    await expect(
      group(card, type).getByText(amount, {exact: true}),
    ).toBeVisible();
  }
};

/** Takes a preset's label, or a first and a last night. */
export const pickRange = async (page, presetOrFrom, to?) => {
  await button(page, /^Date range: /).click();
  if (!to)
    return page.getByRole('radio', {name: presetOrFrom, exact: true}).click();
  await fillIn(page, {'First night': presetOrFrom, 'Last night': to});
  await answer(page, 'Show these nights');
};

export const openReports = async (page, presetOrFrom, to?) => {
  await openDashboard(page);
  await button(page, 'Night’s report').click();
  await pickRange(page, presetOrFrom, to);
};

export const openReportArea = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();

/** From Reports. Gives the file's rows, each keyed by the headings. */
export const downloadCsv = async (page, name) => {
  await button(page, 'Export CSV').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    answer(page, name),
  ]);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  return parseCsv(await readFile(await file.path(), 'utf8'));
};
