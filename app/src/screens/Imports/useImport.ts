import type {
  CheckedRow,
  ImportKind,
  ImportSheet,
  ImportSource,
  TypedRow,
} from '@ropeline/core/contract/imports';
import {NEEDED_FIELD, typedRows} from '@ropeline/core/imports/columns';
import {isToSave} from '@ropeline/core/imports/rows';
import {useState} from 'react';
import {refreshQueries} from '../../api/api';
import {inBatches, uploadSheet} from '../../api/imports';
import {useAppDispatch} from '../../store/hooks';
import {useTransfer} from './useTransfer';

type Options<Row> = {
  kind: ImportKind;
  preview: (rows: TypedRow[]) => Promise<Row[]>;
  save: (rows: TypedRow[]) => Promise<Row[]>;
  /** The server sees one batch at a time, so repeats across batches are found here. */
  markRepeats: (rows: Row[]) => Row[];
};

export type NamedSheet = ImportSheet & {name: string};

/** An import's three steps: read a list, check its rows, save the chosen ones. */
export const useImport = <Row extends CheckedRow>({
  kind,
  ...server
}: Options<Row>) => {
  const dispatch = useAppDispatch();
  const {start, ...transfer} = useTransfer();
  const [sheet, setSheet] = useState<NamedSheet | null>(null);
  const [rows, setRows] = useState<Row[] | null>(null);
  const [savedCount, setSavedCount] = useState(0);
  const [isDone, setDone] = useState(false);

  const check = async (read: NamedSheet) => {
    setSheet(read);
    setRows(null);
    if (read.columns[NEEDED_FIELD[kind]] === undefined) return transfer.stop();
    await start('checking', async step => {
      const checked: Row[] = [];
      await inBatches(read.rows, step, async batch =>
        checked.push(...(await server.preview(typedRows(batch, read.columns)))),
      );
      if (!step.signal.aborted) setRows(server.markRepeats(checked));
    });
  };

  const read = (name: string, source: () => Promise<ImportSource>) =>
    start('reading', async step =>
      check({name, ...(await uploadSheet(kind, await source(), step))}),
    );

  const save = (from: ImportSheet, chosen: Row[]) =>
    start('saving', async step => {
      const lines = new Set(chosen.map(({line}) => line));
      await inBatches(
        from.rows.filter(({line}) => lines.has(line)),
        step,
        async batch => {
          const saved = await server.save(typedRows(batch, from.columns));
          setSavedCount(count => count + saved.filter(isToSave).length);
        },
      ).finally(() => dispatch(refreshQueries()));
      setDone(!step.signal.aborted);
    });

  const startOver = () => {
    transfer.stop();
    setSheet(null);
    setRows(null);
    setSavedCount(0);
  };

  return {
    ...transfer,
    kind,
    sheet,
    rows,
    savedCount,
    isDone,
    read,
    check,
    save,
    startOver,
  };
};

export type Import<Row extends CheckedRow> = ReturnType<typeof useImport<Row>>;
