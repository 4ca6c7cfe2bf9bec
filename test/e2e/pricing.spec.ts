import {cashCover, send} from '../support/operations';
import {FRIDAY} from '../support/times';
import {
  createPromotion,
  draftCover,
  expectPromotionUses,
  promotionCard,
  setCover,
} from './steps/pricing';
import {
  answer,
  button,
  expectAccessible,
  field,
  fillIn,
  group,
  signIn,
  text,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a manager sets covers and sees which is in force', async ({
  page,
  club,
}) => {
  await signIn(page, club.owner);
  await setCover(page, {appliesTo: 'General admission'});
  await expect(group(page, 'General admission')).toContainText('$20.00');
  await expect(group(page, 'Guest list')).toContainText('No cover set');

  await draftCover(page, {from: '01:00', until: '07:00'});
  await answer(page, 'Save');
  await expect(text(page, 'can’t run past the night’s cut-off')).toBeVisible();
  await fillIn(page, {Until: '03:00'});
  await answer(page, 'Save');
  await expect(
    text(page, 'overlaps the Fri 22:00–02:00 cover for general admission'),
  ).toBeVisible();
  await expectAccessible(page);
  await fillIn(page, {From: '02:00'});
  await answer(page, 'Save');
  await expect(text(page, '02:00–03:00')).toBeVisible();

  await setCover(page, {date: FRIDAY, men: '50', women: '40'});
  await expect(group(page, 'General admission')).toContainText('$50.00');
  await page.getByRole('button', {name: 'Jan 15, 2027'}).click();
  await answer(page, 'Remove cover');
  await answer(page, 'Remove');
  await expect(group(page, 'General admission')).toContainText('$20.00');
});

test('a promotion shows its uses, and is retired', async ({page, club}) => {
  await signIn(page, club.owner);
  await createPromotion(page, {maxUses: '5'});
  const [{id: promotionId}] = await club.rows('promotions');
  await send(club.owner, cashCover(1, 0, 0, {promotionId}));
  await expectPromotionUses(page, 'Half price', '1 of 5 uses');
  await expectAccessible(page);

  const card = promotionCard(page, 'Half price');
  await card.click();
  await page.getByRole('radio', {name: 'Amount off'}).click();
  await expect(field(page, 'Amount')).toHaveValue('');
  await fillIn(page, {Amount: '7.50'});
  await answer(page, 'Save');
  await expect(card).toContainText('$7.50 off');

  await card.click();
  await button(page, 'Retire promotion').click();
  await answer(page, 'Retire');
  await expect(card).toContainText('Retired');
});
