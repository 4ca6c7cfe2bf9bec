import {
  IMPORT_BATCH,
  importRoutes,
  type ImportKind,
  type ImportSheet,
  type ImportSource,
} from '@ropeline/core/contract/imports';
import {chunk} from 'es-toolkit';
import {http, requestFor} from './http';

export type Transfer = {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
};

const READERS = {
  guests: importRoutes.readGuests,
  tickets: importRoutes.readTickets,
};

/** Has no time limit, since a slow upload is not a lost connection. It can be cancelled. */
export const uploadSheet = async (
  kind: ImportKind,
  body: ImportSource,
  {signal, onProgress}: Transfer,
) => {
  const response = await http.request<ImportSheet>({
    ...requestFor(READERS[kind], {body}),
    signal,
    timeout: 0,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
  return response.data;
};

/** Stops between batches when it is cancelled. */
export const inBatches = async <Item>(
  items: Item[],
  {signal, onProgress}: Transfer,
  send: (batch: Item[]) => Promise<unknown>,
) => {
  const batches = chunk(items, IMPORT_BATCH);
  for (const [index, batch] of batches.entries()) {
    if (signal.aborted) return;
    await send(batch);
    onProgress((index + 1) / batches.length);
  }
};
