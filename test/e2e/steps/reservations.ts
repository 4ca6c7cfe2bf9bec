import {expect} from '@playwright/test';
import {
  answer,
  button,
  choose,
  fillIn,
  group,
  heading,
} from '../support/actions';

/** A table in Settings, on the board or in the Move sheet. */
export const tableCard = (scope, label) =>
  button(scope, new RegExp(`^${label} `));

/** Ends on the Tables screen of Settings. */
export const addTables = async (
  page,
  {label, upTo = '', capacity = '6', section = ''},
) => {
  await page.goto('/app/settings/tables');
  await button(page, 'Add tables').click();
  await fillIn(page, {
    Label: label,
    'Up to': upTo,
    Capacity: capacity,
    Section: section,
  });
  await answer(page, /^Add (\d+ tables|table)$/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(tableCard(page, upTo || label)).toBeVisible();
};

/** Fills in the open editor. Other keys than `table` and `server` are labels. */
export const fillReservation = async (page, {table, server, ...typed}) => {
  await fillIn(page, typed);
  if (table) await choose(page, 'Table', table);
  if (server) await choose(page, 'Server', server);
};

export const saveReservation = async page => {
  await button(page, 'Save reservation').click();
  await expect(heading(page, /^(New|Edit) reservation$/)).toBeHidden();
};

/** Starts and ends on the list of reservations. */
export const bookTable = async (page, fields) => {
  await button(page, 'Add a reservation').first().click();
  await fillReservation(page, fields);
  await saveReservation(page);
  await expect(group(page, fields.Name)).toBeVisible();
};
