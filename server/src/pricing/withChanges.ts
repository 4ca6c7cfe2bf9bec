import type {z} from 'zod';
import {invalid} from '../http/errors';

/** Rules between fields can be checked only once a patch has met its row. */
export const withChanges = <Fields>(
  schema: z.ZodType<Fields>,
  row: object,
  changes: object,
) => {
  const checked = schema.safeParse({...row, ...changes});
  if (checked.success) return checked.data;
  throw invalid(
    Object.fromEntries(
      checked.error.issues.map(({path, message}) => [path.join('.'), message]),
    ),
  );
};
