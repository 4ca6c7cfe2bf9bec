import currencyCodes from 'currency-codes';

/** In minor units. Far above any price, and sums of it stay exact. */
export const MAX_AMOUNT = 99_999_999_999;

export const CURRENCIES = currencyCodes.data.map(
  ({code, currency, digits}) => ({code, name: currency, decimals: digits}),
);

const decimalsByCode = new Map(
  CURRENCIES.map(({code, decimals}) => [code, decimals]),
);

export const isCurrency = (code: string) => decimalsByCode.has(code);

/** ISO 4217's decimals, from which `Intl` differs for HUF and IDR. */
export const decimalsOf = (currency: string) => {
  const decimals = decimalsByCode.get(currency);
  if (decimals === undefined) throw new Error(`Unknown currency: ${currency}`);
  return decimals;
};

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([.,\s'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Reads typed text as minor units. Null when it is not an amount. */
export const parseAmount = (typed: string, currency: string) => {
  const decimals = decimalsOf(currency);
  const read = (whole?: string, fraction = '') =>
    whole === undefined || whole + fraction === '' || fraction.length > decimals
      ? null
      : Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));

  const figure = typed
    .toUpperCase()
    .replace(currency, '')
    .replace(/\p{Sc}/u, '')
    .trim();
  const plain = PLAIN.exec(figure);
  const grouped = GROUPED.exec(figure);
  const amount =
    read(plain?.[1], plain?.[2]) ?? read(grouped?.[1], grouped?.[3]);
  // "19.999" dollars is more likely a slip than twenty thousand.
  const isSlip = decimals > 0 && decimals < 3 && /^\d+\.\d{3}$/.test(figure);
  return amount === null || isSlip || amount > MAX_AMOUNT ? null : amount;
};

/** 1999 is "19.99": for a field or a spreadsheet. */
export const plainAmount = (amount: number, currency: string) => {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${amount < 0 ? '-' : ''}${digits.slice(0, point)}${decimals ? '.' : ''}${digits.slice(point)}`;
};

const formats = new Map<string, Intl.NumberFormat>();

/** 1999 is "$19.99". */
export const formatAmount = (amount: number, currency: string) => {
  const decimals = decimalsOf(currency);
  let format = formats.get(currency);
  if (!format) {
    format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formats.set(currency, format);
  }
  return format.format(amount / 10 ** decimals);
};

/** Rounded once, half up, in integers. */
export const percentOf = (amount: number, percent: number) =>
  Number((BigInt(amount) * BigInt(percent) + 50n) / 100n);
