import type {Device, PickedFile} from '../device';
import {DownloadRefusal} from '../DownloadRefusal';

// Safari reads the file some time after the click.
const KEEP_DOWNLOAD_MS = 60_000;

const readBase64 = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

export const browserFiles: Device['files'] = {
  download: async ({url, headers, name}) => {
    const response = await fetch(url, {headers});
    if (!response.ok)
      throw new DownloadRefusal(response.status, await response.json());
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_DOWNLOAD_MS);
  },

  pickSpreadsheet: () =>
    new Promise<PickedFile | null>(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                size: file.size,
                readBase64: () => readBase64(file),
              }
            : null,
        );
      };
      input.click();
    }),
};
