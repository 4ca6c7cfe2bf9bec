import * as field from '../contract/fields';
import type {TicketRow, TypedRow} from '../contract/imports';
import {parsePhone} from '../phones';
import {MAX_CODE_LENGTH} from '../ticketCodes';
import {isBlank, keywordOf, keywords, readYesOrNo} from './keywords';
import {fullNameOf, verdictOf} from './rows';

const REFUNDED = {
  yes: keywords(`refunded, refund, fully refunded, cancelled, canceled, void, voided, deleted,
    not attending, transferred, resold, chargeback, expired, failed, unpaid, pending,
    awaiting payment, invalid, storniert`),
  no: keywords(`attending, paid, valid, active, complete, completed, confirmed, approved, issued,
    sold, free, comp, ok, checked in, not checked in, scanned, used, unused, bezahlt`),
};
const SCIENTIFIC = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const FORMATTED = /^\d{1,3}(?:[.,\u00a0\u202f]\d{3}){2,}$|^\d+[.,]00?$/;
const SPREADSHEET_DIGITS = 15;
const ZEROS_BEYOND_CHANCE = 6;

const codeField = field.text(MAX_CODE_LENGTH);
const optionalName = field.text(120);

/** Some exports write ="0123", which keeps a spreadsheet's hands off the digits. */
const codeOf = ({values}: TypedRow) =>
  (values.code ?? '').trim().replace(/^="(.*)"$/, '$1');

const digitsAtRisk = (code: string) =>
  /^\d+$/.test(code) ? code.slice(SPREADSHEET_DIGITS) : '';

/** Null for a status that we do not know, which is never guessed at. */
const isRefundedStatus = (status: string) => {
  if (REFUNDED.yes.includes(keywordOf(status))) return true;
  return isBlank(status) || REFUNDED.no.includes(keywordOf(status))
    ? false
    : null;
};

/** A bad phone number or address is dropped, since it must not keep a buyer out. */
export const readTicketRows = (rows: TypedRow[], country: string) => {
  // A spreadsheet keeps 15 digits, and writes the rest as zeros or an exponent.
  const atRisk = rows.map(row => digitsAtRisk(codeOf(row))).join('');
  const isZeroFilled =
    atRisk.length >= ZEROS_BEYOND_CHANCE && !/[1-9]/.test(atRisk);

  return rows.map((row): TicketRow => {
    const {phone = '', email, typeName = '', ...values} = row.values;
    const code = codeOf(row);
    const name = fullNameOf(values);
    const refunds = [
      isRefundedStatus(values.status ?? ''),
      readYesOrNo(values.refunded ?? '', REFUNDED),
    ];
    return {
      line: row.line,
      code,
      name,
      phone: parsePhone(phone, country),
      email: field.email.safeParse(email).data ?? null,
      typeName: optionalName.safeParse(typeName).data ?? '',
      refunded: refunds.includes(true),
      ...verdictOf({
        no_code: isBlank(code),
        rounded_code:
          SCIENTIFIC.test(code) ||
          FORMATTED.test(code) ||
          (isZeroFilled && digitsAtRisk(code) !== ''),
        code: !codeField.safeParse(code).success,
        name: !optionalName.safeParse(name).success,
        status: refunds.includes(null),
      }),
    };
  });
};
