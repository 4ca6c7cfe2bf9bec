import type {Book} from '@ropeline/core/door/Book';
import {useMemo} from 'react';

/**
 * A costly reading of the book. The book changes in place, so `inputs` names the
 * versions of the sets that are read, and whatever else the reading depends on.
 */
export const useReading = <Reading>(
  book: Book,
  inputs: (string | number)[],
  read: () => Reading,
) =>
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useMemo(read, [book, ...inputs]);
