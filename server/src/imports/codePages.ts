import {findKey} from 'es-toolkit';

// By script or language.
const WINDOWS_CODE_PAGES = {
  cp874: ['Thai'],
  cp932: ['Jpan'],
  cp936: ['Hans'],
  cp949: ['Kore'],
  cp950: ['Hant'],
  cp1250: ['bs', 'cs', 'hr', 'hu', 'pl', 'ro', 'sk', 'sl', 'sq'],
  cp1251: ['Cyrl'],
  cp1253: ['Grek'],
  cp1254: ['az', 'tr'],
  cp1255: ['Hebr'],
  cp1256: ['Arab'],
  cp1257: ['et', 'lt', 'lv'],
  cp1258: ['vi'],
};

/** The encoding in which Excel saves a plain CSV file in a country. */
export const codePageOf = (country: string) => {
  const {script = '', language} = new Intl.Locale(`und-${country}`).maximize();
  return (
    findKey(
      WINDOWS_CODE_PAGES,
      keys => keys.includes(script) || keys.includes(language),
    ) ?? 'cp1252'
  );
};
