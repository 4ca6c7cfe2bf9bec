import {expect} from '@playwright/test';
import {answer, button, field, fillIn} from '../support/actions';

const pick = (sheet, name) => sheet.getByRole('radio', {name}).click();

const save = async page => {
  await answer(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
};

/** Opens a new cover and fills it in: Friday 22:00–02:00, men 20 and women 10. */
export const draftCover = async (
  page,
  {
    nights = ['Fri'],
    date,
    from = '22:00',
    until = '02:00',
    men = '20',
    women = '10',
    appliesTo,
  } = {},
) => {
  await button(page, 'Add a cover').click();
  const sheet = page.getByRole('dialog');
  if (date) {
    await pick(sheet, 'One night');
    await field(sheet, 'Night').clear();
    await field(sheet, 'Night').fill(date);
  } else {
    for (const name of nights)
      await sheet.getByRole('checkbox', {name}).click();
  }
  await fillIn(sheet, {
    From: from,
    Until: until,
    'Price for men': men,
    'Price for women': women,
  });
  if (appliesTo) await pick(sheet, appliesTo);
};

/** As a signed-in manager. Ends on the list of covers. */
export const setCover = async (page, cover?) => {
  await page.goto('/app/settings/covers');
  await draftCover(page, cover);
  await save(page);
};

const VALUE_LABELS = {
  'Percent off': 'Percent',
  'Amount off': 'Amount',
  'Free heads': 'Heads',
};

/** As a signed-in manager: "Half price", 50% off tonight. Ends on the list. */
export const createPromotion = async (
  page,
  {name = 'Half price', kind = 'Percent off', value = '50', maxUses = ''} = {},
) => {
  await page.goto('/app/settings/promotions');
  await button(page, 'Add a promotion').click();
  const sheet = page.getByRole('dialog');
  await pick(sheet, kind);
  await fillIn(sheet, {
    Name: name,
    [VALUE_LABELS[kind]]: value,
    'Maximum uses': maxUses,
  });
  await save(page);
};

export const promotionCard = (page, name) => page.getByRole('button', {name});

/** Opens Promotions. `uses` is as shown: "0 uses", "1 use" or "1 of 5 uses". */
export const expectPromotionUses = async (page, name, uses) => {
  await page.goto('/app/settings/promotions');
  await expect(
    promotionCard(page, name).getByText(uses, {exact: true}),
  ).toBeVisible();
};
