import {range} from 'es-toolkit';
import {workbook} from '../support/imports';
import {addEntry, addEvent} from '../support/rows';
import {SATURDAY} from '../support/times';
import {scanByTyping} from './steps/door';
import {
  answer,
  button,
  choose,
  expectAccessible,
  field,
  group,
  signIn,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';

const chooseFile = async (page, name, content) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
};

test('a texted list and a long workbook are previewed, and imported once', async ({
  page,
  club,
}) => {
  const {customerId} = await addEntry(club, {
    phone: '+16465550199',
    night: SATURDAY,
  });
  await club.insert('customerMarks', {customerId, kind: 'banned', reason: ''});
  const paste = async () => {
    await button(page, 'Import a list').click();
    await field(page, 'Or paste the list').fill(
      '1. Anaïs Müller +3 (646) 555-0111\n2. Bo Lind +1 646 555 0112\n3. Cy Roux 555 01234\n4. Di Trouble 646 555 0199',
    );
    await button(page, 'Preview').click();
  };

  await signIn(page, await club.hire('host'), 'guests');
  await paste();
  await expect(tile(page, 'To import')).toContainText('5 people');
  await expectAccessible(page);
  await page.getByRole('radio', {name: 'Problems'}).click();
  await expect(group(page, 'Cy Roux')).toContainText(
    'isn’t a full phone number',
  );
  await page.getByRole('radio', {name: 'Banned'}).click();
  await expect(group(page, 'Di Trouble')).toContainText('Left out');
  expect(await club.rows('guestEntries')).toHaveLength(1);
  await button(page, 'Import 2 parties').click();
  await expect(group(page, 'Anaïs Müller')).toContainText('0/4');

  await paste();
  await expect(button(page, 'Nothing to import')).toBeDisabled();

  await button(page, 'Change').click();
  const rows = range(600).map(index => [`Guest ${index}`, 2]);
  await chooseFile(
    page,
    'list.xlsx',
    await workbook([['Name', 'Seats'], ...rows, rows[0]]),
  );
  await expect(tile(page, 'To import')).toContainText('600 people');
  await button(page, /^Columns/).click();
  await choose(page, 'Party size', 'Seats');
  await answer(page, 'Use these columns');
  await expect(tile(page, 'Left out')).toContainText('1 duplicate');
  await button(page, 'Import 600 parties').click();
  await expect(tile(page, 'On the list')).toContainText('1,205');
});

test('barcodes sold elsewhere scan at the door, unless refunded or rounded', async ({
  page,
  club,
}) => {
  const event = await addEvent(club);
  const [valid, refunded] = ['1001', '2001'].map(
    end => `998877665544332211009${end}`,
  );

  await signIn(page, club.owner, `events/${event.id}/import`);
  await chooseFile(page, 'opened.csv', 'Barcode,Name\n9.98878E+24,Ada King');
  await expect(text(page, 'A spreadsheet rounded the barcodes')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();

  await button(page, 'Change').click();
  await chooseFile(
    page,
    'export.csv',
    `Barcode,Name,Status\n${valid},Ada King,Attending\n${refunded},Bo Lind,Refunded`,
  );
  await expect(group(page, 'Bo Lind')).toContainText('Won’t get in');
  await button(page, 'Import 2 tickets').click();
  await expect(text(page, '2 tickets imported')).toBeVisible();

  await page.goto('/app/door/scan');
  await scanByTyping(page, valid);
  await scanByTyping(page, refunded, 'Ticket was refunded');
});
