import {
  addCover,
  addEntry,
  addEvent,
  addReservation,
  addTicket,
} from '../support/rows';
import {
  expectColour,
  expectFigure,
  expectVerdict,
  openCharge,
  openDoorTab,
  scanByTyping,
  scanResult,
  searchDoor,
  swipeIn,
  tapGa,
  typeCode,
} from './steps/door';
import {toggle} from './steps/guests';
import {answer, button, field, group, heading, signIn} from './support/actions';
import {expect, test} from './support/fixtures';

const ban = (club, {customerId}) =>
  club.insert('customerMarks', {
    customerId,
    kind: 'banned',
    reason: 'Started a fight',
  });

test('one search finds tickets, the list and reservations, and a ban asks first', async ({
  page,
  club,
}) => {
  await addTicket(club, await addEvent(club), {name: 'Ana Díaz'});
  await addReservation(club, {name: 'Luis Diaz', phone: '+12125550142'});
  await ban(
    club,
    await addEntry(club, {name: 'Rico Díaz', partySize: 1, comp: true}),
  );
  await addEntry(club, {name: 'Someone Else'});
  await signIn(page, await club.hire('door'));

  await button(page, 'Find a guest').click();
  await searchDoor(page, 'diaz');
  await expect(button(page, /^Check in /)).toHaveCount(3);
  await swipeIn(page, 'Ana Díaz');
  await expect(group(page, 'Ana Díaz')).toContainText('1/1');
  await button(page, 'Undo Ana Díaz').click();
  await expect(group(page, 'Ana Díaz')).toContainText('0/1');

  await swipeIn(page, 'Rico Díaz');
  await expect(page.getByRole('dialog')).toContainText('Started a fight');
  await answer(page, 'Turn away');
  await expect(group(page, 'Rico Díaz')).toContainText(/Banned.*0\/1/);
  await button(page, 'Check in Rico Díaz').click();
  await answer(page, 'Let in anyway');

  await searchDoor(page, '0142');
  await expect(group(page, 'Ana Díaz')).toBeHidden();
  await swipeIn(page, 'Luis Diaz', 4);
  await swipeIn(page, 'Luis Diaz', 2);
  await expect(group(page, 'Luis Diaz')).toContainText(/6\/6.*Seated/);
  await expectFigure(page, 'Inside', 7);
});

test.describe('with the camera denied', () => {
  test.use({permissions: []});

  test('a barcode scanner works untouched, for the events that this door admits', async ({
    page,
    club,
  }) => {
    const main = await addEvent(club);
    const good = await addTicket(club, main);
    const banned = await addTicket(club, main);
    const upstairs = await addTicket(
      club,
      await addEvent(club, {name: 'Upstairs'}),
    );
    await ban(club, banned);
    const beep = async ({code}) => {
      await expect(field(page, 'Barcode scanner')).toBeFocused();
      await page.keyboard.type(`${code}\n`);
    };

    await signIn(page, await club.hire('door'));
    await toggle(page, 'Upstairs');
    await answer(page, 'Start scanning');
    await expect(heading(page, 'Camera access is off')).toBeVisible();
    await beep(upstairs);
    await expect(scanResult(page)).toContainText('Wrong event');
    await beep(banned);
    await expect(scanResult(page)).toContainText('Started a fight');
    await expectColour(page, 'red');
    await button(page, 'Undo and turn away').click();
    await expectFigure(page, 'Inside', 0);
    await beep(good);
    await expectVerdict(page);

    await page.reload();
    await scanByTyping(page, upstairs.code.toLowerCase(), 'Wrong event');
  });
});

test('a device whose storage is full says so, and shows nothing as saved', async ({
  page,
  club,
}) => {
  await addCover(club);
  const ticket = await addTicket(club, await addEvent(club));
  await signIn(page, await club.hire('door'));
  await expectFigure(page, 'Inside', 0);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });

  await typeCode(page, ticket.code);
  await expectColour(page, 'red');
  await expectVerdict(page, 'storage is full');
  await openDoorTab(page, 'GA');
  await tapGa(page, {men: 1});
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(button(page, 'Storage is full')).toBeVisible();
  await openCharge(page);
  await answer(page, 'Increase Men');
  await answer(page, 'Cash');
  await expect(page.getByRole('dialog')).toContainText('Not saved');
  await answer(page, 'Close');
  await expectFigure(page, 'Inside', 0);
  await expectFigure(page, 'Charged', 0);
});
