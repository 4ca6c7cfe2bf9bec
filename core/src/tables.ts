const MAX_RUN = 200;

type Placed = {section: string; label: string};

const padNumbers = (text: string) =>
  text.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));

const compareNaturally = (a: string, b: string) => {
  const [left, right] = [padNumbers(a), padNumbers(b)];
  return left === right ? 0 : left < right ? -1 : 1;
};

/** By section, with T2 before T10. */
export const inFloorOrder = <Table extends Placed>(tables: Table[]) =>
  [...tables].sort(
    (a, b) =>
      compareNaturally(a.section, b.section) ||
      compareNaturally(a.label, b.label),
  );

export const sectionsOf = <Table extends Placed>(tables: Table[]) =>
  [...new Set(tables.map(({section}) => section))].map(section => ({
    section,
    tables: tables.filter(table => table.section === section),
  }));

const splitLabel = (label: string) => {
  const [, prefix = '', digits = ''] = /^(.*?)(\d{1,6})$/.exec(label) ?? [];
  return {prefix, digits};
};

/**
 * T1 and T24 give T1, T2 … T24. The last may be a bare number. Empty when the
 * two make no run of at most `MAX_RUN`.
 */
export const runOfLabels = (firstLabel: string, lastLabel: string) => {
  const [first, last] = [splitLabel(firstLabel), splitLabel(lastLabel)];
  const length = Number(last.digits) - Number(first.digits) + 1;
  const sharePrefix = ['', first.prefix.toLowerCase()].includes(
    last.prefix.toLowerCase(),
  );
  if (!first.digits || !last.digits || !sharePrefix || length > MAX_RUN)
    return [];
  return Array.from(
    {length},
    (_, index) =>
      first.prefix +
      String(Number(first.digits) + index).padStart(first.digits.length, '0'),
  );
};
