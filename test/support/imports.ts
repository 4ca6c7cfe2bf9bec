import {typedRows} from '@ropeline/core/imports/columns';
import writeExcelFile from 'write-excel-file/node';

export const asFile = bytes => ({
  base64: Buffer.from(bytes).toString('base64'),
});

export const workbook = rows => writeExcelFile(rows).toBuffer();

/** Uploads a list, and gives its two next steps with the guessed columns. */
export const upload = async (staff, kind, source, options) => {
  const sheet = await staff.post(`/imports/${kind}/sheet`, source);
  const batch = {...options, rows: typedRows(sheet.rows, sheet.columns)};
  return {
    preview: () => staff.post(`/imports/${kind}/preview`, batch),
    save: () => staff.post(`/imports/${kind}`, batch),
  };
};
