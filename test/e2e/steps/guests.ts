import {expect} from '@playwright/test';
import {button, choose, field, fillIn, group} from '../support/actions';

export const toggle = (page, label) =>
  page.getByRole('switch', {name: label, exact: true}).click();

/** Fills the open party form, in the office or at the door. */
export const fillParty = async (
  page,
  {name, size = 1, phone = '', note = '', promoter, comp, freeUntil, allTime},
) => {
  await fillIn(page, {
    Name: name,
    Phone: phone,
    'Party size': String(size),
    Note: note,
  });
  if (promoter) await choose(page, 'Promoter', promoter);
  if (comp || freeUntil) await toggle(page, 'Comp');
  if (freeUntil) await field(page, 'Free until').fill(freeUntil);
  if (allTime) await toggle(page, 'All-time list');
};

/** Starts and ends at a guest list, on a phone. */
export const addParty = async (page, party) => {
  await button(page, 'Add a party').first().click();
  await fillParty(page, party);
  await button(page, 'Add to the list').click();
  await expect(group(page, party.name)).toBeVisible();
};
