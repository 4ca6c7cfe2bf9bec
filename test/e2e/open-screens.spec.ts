import {addEntry} from '../support/rows';
import {button, field, group, openTab, signIn, tile} from './support/actions';
import {expect, test} from './support/fixtures';

test('a screen out of view asks nothing, and catches up when it returns', async ({
  page,
  club,
}) => {
  await addEntry(club, {name: 'Ana Díaz'});
  await signIn(page, club.owner, 'guests');
  await expect(group(page, 'Ana Díaz')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(tile(page, 'Guest list')).toContainText('1 party');

  const asked = [];
  page.on('request', request => asked.push(new URL(request.url()).pathname));
  await addEntry(club, {name: 'Bo Lind'});
  await expect(tile(page, 'Guest list')).toContainText('2 parties');
  expect(asked).not.toContain('/guest-list');

  await openTab(page, 'Guests');
  await expect(group(page, 'Bo Lind')).toBeVisible();
  expect(asked).toContain('/guest-list');
});

test('a browser asks before it closes a form with unsaved work', async ({
  page,
  club,
}) => {
  await signIn(page, club.owner, 'settings/promotions');
  await button(page, 'Add a promotion').click();
  await field(page, 'Name').fill('Students');

  const question = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await question).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Students');
});
