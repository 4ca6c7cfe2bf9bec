import Papa from 'papaparse';

/** A CSV file's rows, each keyed by the headings. */
export const parseCsv = text =>
  Papa.parse(text, {header: true, delimiter: ',', skipEmptyLines: true}).data;
