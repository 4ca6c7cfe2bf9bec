import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {parsePhone} from '../phones';

/** The cells that `splitTextedLine` gives, in order. */
export const TEXTED_TITLES = ['Name', 'Phone', 'Party size', 'Comp', 'Note'];

const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' ',
);

const BULLET = /^(?:\d{1,5}(?:[.):]| -)(?!\d)|[-*•·–—>])/;
const PLUS_WORD = new RegExp(
  `(?:\\bplus|\\+(?=[a-z])) ?(\\d{1,3}|${NUMBER_WORDS.join('|')})\\b`,
  'i',
);
const PLUS_SIGN = /\+(\d+)(?: (?:guests?|friends?|more)\b)?/i;
const STATED_SIZE =
  /(?:(?:^| )[x×] ?|\b(?:party|group) of )(\d{1,3})\b|(?:^|[^+\d])(\d{1,3})(?:x| ?(?:people|persons?|guests?|pax|ppl))\b/i;
const BARE_SIZE = /[ (,;\n](\d{1,2})(?= *(?:[),;\n]|$))/;
const PHONE = /\+?\(?\d[\d ()./\u2010-\u2013-]{5,}\d(?<!\(\d{1,2})/;
const COUNT_BEFORE_PHONE = /^(\+?)\(?(\d{1,2})\)?[ -]+(.+)$/;
const COMP = /\bcomp(?:ed|s)?\b|(?:[(,;\n]| -) *free(?= *(?:[),;\n]|$))/i;
const BREAK = /[\n(),;|]|(?:^| )[-–—](?= |$)/m;

/** "+1 212 555 0102" is a number, and "+3 212 555 0102" three friends and a number. */
const splitCountFromPhone = (typed: string, country: string) => {
  const whole = {count: '', phone: typed};
  const [, plus, count = '', rest = ''] = COUNT_BEFORE_PHONE.exec(typed) ?? [];
  const asOne = parsePhone(typed, country);
  const afterCount = parsePhone(rest, country);
  if (!afterCount || afterCount === asOne) return whole;

  const abroad = parsePhoneNumberFromString(typed);
  const isOneNumber = plus
    ? abroad?.countryCallingCode === count &&
      (count.length > 1 || abroad.isValid())
    : asOne !== null;
  return isOneNumber ? whole : {count: plus + count, phone: rest};
};

/** Reads a line such as "1. Zoë Example +3 (212) 555-0101 birthday". */
export const splitTextedLine = (line: string, country: string) => {
  let rest = line
    .replace(/\s+/g, ' ')
    .replace(/\+ /g, '+')
    .trim()
    .replace(BULLET, '')
    .trim();
  /** Leaves a break in place of what it takes. */
  const take = (pattern: RegExp) => {
    const [whole = '', ...groups] = pattern.exec(rest) ?? [];
    rest = rest.replace(pattern, '\n');
    return groups.find(Boolean) ?? whole;
  };

  const plusWord = take(PLUS_WORD).toLowerCase();
  const statedSize = take(STATED_SIZE);
  const {count, phone} = splitCountFromPhone(take(PHONE), country);
  const plusOnes =
    NUMBER_WORDS.indexOf(plusWord) + 1 || plusWord || take(PLUS_SIGN);
  const size = plusOnes
    ? `+${plusOnes}`
    : statedSize || count || take(BARE_SIZE);
  const comp = take(COMP) && 'yes';

  const [name = '', ...notes] = rest
    .split(BREAK)
    .map(piece => piece.trim())
    .filter(Boolean);
  // A colon makes a heading only of a line with nothing else on it.
  const guest = phone || size ? name.replace(/:$/, '') : name;
  return [guest, phone, size, comp, notes.join(', ')];
};
