import {
  CachesDirectoryPath,
  downloadFile,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type {Device} from '../device';

// Some Android file managers call a CSV file an old Excel one.
const SPREADSHEETS = [types.csv, types.plainText, types.xls, types.xlsx].flat();

/** A picked file may live in another app or a cloud drive, so read a copy. */
const readPicked = async (uri: string) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
};

export const phoneFiles: Device['files'] = {
  download: async ({url, headers, name}) => {
    const toFile = `${CachesDirectoryPath}/${name.replace(/[^\w.-]+/g, '-')}`;
    const {statusCode} = await downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
    }).promise;
    if (statusCode !== 200) throw new Error(`Download refused: ${statusCode}`);
    await Share.open({url: `file://${toFile}`, failOnCancel: false});
  },

  pickSpreadsheet: async () => {
    try {
      const [{uri, name, size}] = await pick({type: SPREADSHEETS});
      return {
        name: name ?? '',
        size: size ?? 0,
        readBase64: () => readPicked(uri),
      };
    } catch (error) {
      const cancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      if (cancelled) return null;
      throw error;
    }
  },
};
