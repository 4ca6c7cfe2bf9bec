import * as field from '../contract/fields';
import type {GuestRow, TypedRow} from '../contract/imports';
import {parsePhone} from '../phones';
import {isBlank, keywords, readYesOrNo} from './keywords';
import {fullNameOf, verdictOf} from './rows';

const COMP = {
  yes: keywords('comp, comped, free, gratis'),
  no: keywords('paid, pays, paying'),
};
const HEADING = /:$|^#|^(?:grand |sub)?total\b|\bguest ?list\b/i;
const COUNT =
  /^(\+?) ?(\d+)(?:[.,]00?)?(?: ?(?:people|persons?|guests?|pax|ppl))?$/i;
const PLUS_ONES_IN_NAME = /^(.*?)(?: ?\+ ?(\d{1,3}))?$/;

/** NaN when a cell is not a count. "+3" is a guest and three more. */
const partySizeOf = (size: string, plusOnes: string) => {
  const cell = isBlank(size) ? plusOnes : size;
  if (isBlank(cell)) return 1;
  const [, plus, count] = COUNT.exec(cell.normalize('NFKC').trim()) ?? [];
  return Number(count) + (plus || isBlank(size) ? 1 : 0);
};

export const readGuestRow = (
  {line, values}: TypedRow,
  country: string,
): GuestRow => {
  const {phone: typedPhone = '', partySize: size = '', note = ''} = values;
  const [, name = '', plusOnes = ''] =
    PLUS_ONES_IN_NAME.exec(fullNameOf(values)) ?? [];
  const phone = parsePhone(typedPhone, country);
  const partySize = field.partySize.safeParse(
    partySizeOf(size, values.plusOnes || plusOnes),
  );
  const comp = readYesOrNo(values.comp ?? '', COMP);
  return {
    line,
    name,
    phone,
    partySize: partySize.data ?? 1,
    comp: comp ?? false,
    note: isBlank(note) ? '' : note.trim(),
    ...verdictOf({
      no_name: !/\p{L}/u.test(name),
      heading: HEADING.test(name),
      name: !field.name.safeParse(name).success,
      phone: !phone && !isBlank(typedPhone),
      party_size: !partySize.success,
      comp: comp === null,
      note: !field.note.safeParse(note).success,
    }),
  };
};
