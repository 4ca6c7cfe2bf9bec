import type {Role} from '@ropeline/core/permissions';
import {uniqBy} from 'es-toolkit';
import {createDice, type Dice} from './dice';

export const SAMPLE_PASSWORD = 'velvet-rope';

const staff = (role: Role, name: string, mailbox: string = role) => ({
  role,
  name,
  email: `${mailbox}@example.com`,
});

export const SAMPLE_OWNER = staff('owner', 'Marisol Vega');

export const SAMPLE_STAFF = [
  SAMPLE_OWNER,
  staff('manager', 'Theo Brandt'),
  staff('door', 'Andre Okafor'),
  staff('door', 'Kim Sato', 'door2'),
  staff('host', 'Priya Nair'),
  staff('server', 'Jonah Reed'),
  staff('server', 'Lucía Paz', 'server2'),
  staff('promoter', 'Dex Monroe'),
  staff('promoter', 'Nia Brooks', 'promoter2'),
];

const FIRST_NAMES =
  'Aaliyah Amir Ana Bianca Caleb Camille Dario Devon Elena Emre Farah Felix Gia Hana Imani Isaac Jade José Kai Lena Łukasz Malik Maya Nico Noor Omar Paloma Quinn Rafael Rosa Seán Sofia Tariq Uma Victor Wren Yara Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Abara Alvarez Bishop Castillo Chen Cohen Díaz Dubois Eriksen Farrow Gomez Haddad Ito Jensen Kowalski Laurent Mensah Moreau Novak O’Neil Park Patel Rossi Santos Silva Tran Usman Varga Walsh Young Zhang'.split(
    ' ',
  );
const AREA_CODES = [212, 646, 917, 718, 347, 929, 332, 201, 551, 914, 516];

/** A number always gives the same guest, with a phone from the range kept for fiction. */
const guestNumber = (number: number) => ({
  name: `${FIRST_NAMES[number % FIRST_NAMES.length]} ${LAST_NAMES[number % LAST_NAMES.length]}`,
  phone: `+1${AREA_CODES[Math.floor(number / 100)]}5550${100 + (number % 100)}`,
});

/** Low numbers come up more often, and so become the regulars. */
export const someGuests = (dice: Dice, count: number) =>
  uniqBy(
    Array.from({length: count}, () =>
      guestNumber(
        dice.between(0, dice.between(20, AREA_CODES.length * 100 - 1)),
      ),
    ),
    guest => guest.phone,
  );

/** The first is banned, and the others are on the all-time list. */
export const REGULARS = someGuests(createDice('regulars'), 5);
