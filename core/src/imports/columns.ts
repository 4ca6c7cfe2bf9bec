import {range} from 'es-toolkit';
import {
  GUEST_FIELDS,
  TICKET_FIELDS,
  type Columns,
  type ImportField,
  type ImportKind,
  type ImportSheet,
  type TypedRow,
} from '../contract/imports';
import {keywordOf, keywords} from './keywords';

// The likeliest title of each field comes first.
const TITLES: Record<ImportField, string[]> = {
  code: keywords(`barcode, barcode number, barcode no, ticket barcode, ticket secret, secret,
    qr code, qr, public id, ticket code, code, ticket number, ticket id`),
  name: keywords(`attendee name, attendee first name, full name, guest name, first name, given name,
    vorname, prenom, name, names, guest, attendee, ticket holder, billing name, buyer name,
    customer name, customer, buyer, first, nom, nombre, nome, naam`),
  lastName:
    keywords(`attendee last name, attendee surname, last name, surname, family name, last,
    nachname, apellido, apellidos, cognome, nom`),
  phone:
    keywords(`attendee phone, mobile, mobile number, mobile phone, cell, cell phone, phone,
    phone number, phone no, telephone, tel, whatsapp, contact number, telefon, telefono, handy`),
  email: keywords('attendee email, email, email address, buyer email, mail'),
  partySize:
    keywords(`party size, party, group size, size, number of guests, no of guests,
    total guests, guests, people, persons, pax, heads, headcount, quantity, qty, count,
    personen, anzahl, personnes, personas`),
  plusOnes: keywords(
    `plus ones, plus one, +1, +1s, plus, extra guests, additional guests, extras`,
  ),
  comp: keywords(
    'comp, comps, comped, complimentary, free, free entry, gratis',
  ),
  note: keywords(
    'note, notes, comment, comments, remark, remarks, notiz, notas',
  ),
  typeName: keywords(
    `ticket type, ticket name, ticket class, product, product name, tier, item, type`,
  ),
  status: keywords(
    'attendee status, ticket status, status, order status, payment status',
  ),
  refunded: keywords('refunded, is refunded, cancelled, canceled, void'),
};

// A column without a known title is taken by what most of its cells look like.
const LOOKS: Partial<Record<ImportField, RegExp>> = {
  code: /^(?=.*\d)[^\s@+][^\s@]{7,}$/,
  name: /^\p{L}[^@]*$/u,
  phone: /^\+?(?:[ ().-]*\d){7,15}$/,
  email: /^[^\s@]+@[^\s@]+$/,
  partySize: /^\+?\d{1,3}$/,
};

export const IMPORT_FIELDS = {guests: GUEST_FIELDS, tickets: TICKET_FIELDS};
export const NEEDED_FIELD = {guests: 'name', tickets: 'code'} as const;

export const columnsByTitle = (kind: ImportKind, titles: string[]) => {
  const found = titles.map(keywordOf);
  const columns: Columns = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const title = TITLES[field].find(known => found.includes(known));
    if (title) columns[field] = found.indexOf(title);
  }
  return columns;
};

const looksLike = (field: ImportField, rows: string[][], column: number) => {
  const cells = rows.flatMap(row => row[column] || []);
  const isNumbering =
    column === 0 && cells.every((cell, index) => Number(cell) === index + 1);
  const fitting = cells.filter(cell => LOOKS[field]?.test(cell));
  return !isNumbering && fitting.length > cells.length / 2;
};

export const guessColumns = (
  kind: ImportKind,
  titles: string[],
  firstRows: string[][],
) => {
  const columns = columnsByTitle(kind, titles);
  // "Guests" stands over names as often as over numbers.
  if (
    columns.name === undefined &&
    looksLike('name', firstRows, columns.partySize ?? -1)
  )
    delete columns.partySize;

  // Under titles that we do not know, numbers may be ages, tables or orders.
  const byLooks: readonly ImportField[] = titles.some(Boolean)
    ? kind === 'guests'
      ? ['name']
      : []
    : IMPORT_FIELDS[kind];
  for (const field of byLooks) {
    const column = range(titles.length).find(
      index =>
        !Object.values(columns).includes(index) &&
        looksLike(field, firstRows, index),
    );
    if (column !== undefined) columns[field] ??= column;
  }
  return columns;
};

export const typedRows = (
  rows: ImportSheet['rows'],
  columns: Columns,
): TypedRow[] =>
  rows.map(({line, cells}) => ({
    line,
    values: Object.fromEntries(
      Object.entries(columns).map(([field, column]) => [
        field,
        cells[column] ?? '',
      ]),
    ),
  }));
