import {cashCover, send} from '../support/operations';
import {addCover, addEntry, addEvent} from '../support/rows';
import {saturday} from '../support/times';
import {expectFigure, swipeIn} from './steps/door';
import {
  answer,
  button,
  field,
  fillIn,
  group,
  LAPTOP,
  openTab,
  signIn,
  text,
} from './support/actions';
import {expect, test} from './support/fixtures';

/** Any answer tells the app the server's time. */
const passCutoff = async (page, club) => {
  club.server.clock.set(saturday('06:00'));
  await club.owner.patch('/venue', {name: 'Morning Club'});
  await expect(text(page, 'Morning Club').first()).toBeVisible();
};

test.use({viewport: LAPTOP});

test('an open sheet at the door follows the price, other doors and the night', async ({
  page,
  club,
}) => {
  const cover = await addCover(club);
  const andre = await addEntry(club, {name: 'Andre Cole'});
  await signIn(page, club.owner, 'door/guests');
  await swipeIn(page, 'Andre Cole', 2);
  await answer(page, 'All men');
  await club.owner.patch(`/members/${club.owner.member.id}`, {
    displayName: 'Olive',
  });
  await club.update('coverSchedules', cover.id, {priceMenCents: 3000});
  await expect(text(page, 'It was $40.00')).toBeVisible();
  await expectFigure(page, 'Total', '$60.00');

  const item = {kind: 'cover_guest_list', entryId: andre.id, men: 2, women: 0};
  await send(await club.hire('door'), cashCover(2, 0, 6000, {item}));
  await expect(text(page, 'Nothing more is due')).toBeVisible();
  await expect(button(page, 'Cash')).toBeDisabled();
  await answer(page, 'Close');

  await swipeIn(page, 'Andre Cole');
  await expect(button(page, 'Check in 2')).toBeVisible();
  await passCutoff(page, club);
  await expect(button(page, 'Check in 2')).toBeHidden();
});

test('office work outlasts a colleague, Back and the cut-off', async ({
  page,
  club,
}) => {
  const cover = await addCover(club);
  await addEvent(club, {status: 'draft'});
  await signIn(page, club.owner, 'events');
  await page.getByRole('radio', {name: 'Drafts'}).click();
  await button(page, 'Publish').click();
  await expect(text(page, 'No drafts')).toBeVisible();
  await expect(group(page, 'Checkout link')).toBeVisible();

  await openTab(page, 'Guests');
  await fillIn(page, {Name: 'Half typed'});
  await page.setViewportSize({width: 390, height: 844});
  await expect(field(page, 'Name')).toBeHidden();
  await page.setViewportSize(LAPTOP);
  await openTab(page, 'Events');
  await button(page, /^Comp tickets/).click();
  await page.goBack();
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/app/settings');
  await button(page, /^Cover schedules/).click();
  await button(page, /^Fri/).click();
  await fillIn(page, {'Price for men': '25'});
  await page.goBack();
  await answer(page, 'Keep editing');
  await club.update('coverSchedules', cover.id, {priceWomenCents: 1500});
  await answer(page, 'Save');
  await expect(button(page, /^Fri/)).toContainText(/\$25\.00.*\$15\.00/);

  await page.goto('/app/close-out');
  await button(page, 'Count and sign off').click();
  await fillIn(page, {Note: 'Counted twice'});
  await passCutoff(page, club);
  await expect(field(page, 'Note')).toHaveValue('Counted twice');
});

test('a sign-out that the server never hears of ends the other tabs too', async ({
  page,
  context,
  club,
}) => {
  await signIn(page, club.owner, 'more');
  const second = await context.newPage();
  await second.goto('/app/sales/mistyped');
  await expect(text(second, 'Nothing here')).toBeVisible();
  await page.route('**/auth/sign-out', route => route.abort());
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await expect(button(second, 'Sign in')).toBeVisible();
});
