import type {Operation} from '../contract/operations';
import {nightOf} from '../nights';
import {can, type Permission, type Role} from '../permissions';
import type {Book, Happening} from './Book';
import {
  admit,
  arrive,
  countHead,
  takeBack,
  undo,
  type Outcome,
} from './checkIns';
import {takeCash, withdrawSale} from './sales';

const PERMISSIONS: Record<Operation['kind'], Permission> = {
  admit: 'door.scan',
  arrive: 'door.open',
  undo: 'door.open',
  count: 'door.count',
  pass: 'door.count',
  cash_sale: 'door.charge',
  withdraw: 'door.scan',
};

const permissionFor = (book: Book, operation: Operation) =>
  operation.kind === 'undo' &&
  book.checkIns.get(operation.checkInId)?.source === 'ticket'
    ? PERMISSIONS.admit
    : PERMISSIONS[operation.kind];

const withdraw = (book: Book, happening: Happening): undefined => {
  const admission = book.checkIns.get(happening.id);
  if (admission?.source === 'ticket' && !admission.undone)
    takeBack(book, admission, null);
  const sale = book.sales.get(happening.id);
  if (sale?.method === 'cash' && sale.status === 'paid')
    withdrawSale(book, sale, happening);
};

/**
 * The one place where a door operation takes effect, on a phone and on the
 * server alike. Returns the reason if it is refused, and then changes nothing.
 */
export const applyOperation = (
  book: Book,
  operation: Operation,
  member: {id: string; role: Role},
): Outcome => {
  if (!can(member.role, permissionFor(book, operation))) return 'forbidden';
  const {localId: id, at} = operation;
  const happening = {
    id,
    at,
    night: nightOf(at, book.venue),
    memberId: member.id,
  };

  if (operation.kind === 'withdraw') return withdraw(book, happening);
  // After a lost reply, a phone's copy already holds what its queue still lists.
  if (book.checkIns.get(id) ?? book.sales.get(id) ?? book.passages.get(id))
    return;

  switch (operation.kind) {
    case 'admit':
      return admit(book, operation, happening);
    case 'arrive':
      return arrive(book, operation, happening);
    case 'undo':
      return undo(book, operation, happening);
    case 'count':
      return countHead(book, operation, happening);
    case 'cash_sale':
      return takeCash(book, operation, happening);
    case 'pass':
      book.passages.change({...happening, delta: operation.delta});
  }
};
