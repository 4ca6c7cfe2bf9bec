import {partition} from 'es-toolkit';
import type {
  CheckedRow,
  GuestRow,
  RowProblem,
  TicketRow,
  TypedRow,
} from '../contract/imports';
import {searchTextOf} from '../search';

type Person = Pick<CheckedRow, 'name' | 'phone'>;

export const fullNameOf = ({name = '', lastName = ''}: TypedRow['values']) =>
  (` ${name}`.endsWith(` ${lastName}`) ? name : `${name} ${lastName}`)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

/** The first check that fails is the row's problem. */
export const verdictOf = (failures: Partial<Record<RowProblem, boolean>>) => {
  const problem =
    (Object.keys(failures) as RowProblem[]).find(key => failures[key]) ?? null;
  return {outcome: problem ? 'bad' : 'new', problem, banned: false} as const;
};

export const isToSave = ({outcome}: CheckedRow) =>
  outcome === 'new' || outcome === 'changed';

export const nameKeyOf = ({name}: Person) => searchTextOf(name, null);

/** Guests are the same by their number, or by name when either has none. */
export const guestSet = (people: Person[] = []) => {
  const phones = new Set<string>();
  const names = new Set<string>();
  const namesWithoutPhone = new Set<string>();
  const add = (person: Person) => {
    const key = nameKeyOf(person);
    names.add(key);
    if (person.phone) phones.add(person.phone);
    else namesWithoutPhone.add(key);
  };
  const has = (person: Person) =>
    person.phone
      ? phones.has(person.phone) || namesWithoutPhone.has(nameKeyOf(person))
      : names.has(nameKeyOf(person));
  people.forEach(add);
  return {add, has};
};

export const markRepeatedGuests = (rows: GuestRow[]) => {
  const seen = guestSet();
  return rows.map((row): GuestRow => {
    if (row.outcome !== 'new') return row;
    if (seen.has(row)) return {...row, outcome: 'repeated'};
    seen.add(row);
    return row;
  });
};

/** Of rows with one code, a refunded one counts, and otherwise the first. */
export const markRepeatedTickets = (rows: TicketRow[]) => {
  const counted = new Map<string, TicketRow>();
  for (const row of partition(rows, ({refunded}) => refunded).flat())
    if (row.outcome !== 'bad' && !counted.has(row.code))
      counted.set(row.code, row);
  return rows.map((row): TicketRow =>
    row.outcome === 'bad' || counted.get(row.code) === row
      ? row
      : {...row, outcome: 'repeated'},
  );
};
