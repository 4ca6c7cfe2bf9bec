import {button, field, group} from '../e2e/support/actions';

// A move takes a page and its venue, and leads an open screen into one of its states.

export const press = name => page => button(page, name).last().click();

export const pressIfShown = name => async page => {
  if (await button(page, name).isVisible()) await button(page, name).click();
};

export const pick = name => page =>
  page.getByRole('radio', {name, exact: true}).click();

export const type = (label, words) => page => field(page, label).fill(words);

export const openRow =
  row =>
  (page, {rows}) =>
    group(page, rows[row].name).getByRole('button').first().click();

export const inTurn =
  (...moves) =>
  async (page, venue) => {
    for (const move of moves) await move(page, venue);
  };
