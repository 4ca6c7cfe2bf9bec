import type {ReactNode} from 'react';
import {failedWith} from '../api/failure';
import {QueryFallback, type QueryProgress} from './QueryFallback';

type Props<Data> = {
  query: QueryProgress & {currentData?: Data};
  children: (data: Data) => ReactNode;
};

/** Draws a query's data, and keeps it there when only a refresh fails. */
export const QueryView = <Data,>({query, children}: Props<Data>) =>
  query.currentData === undefined || failedWith(query.error, 403) ? (
    <QueryFallback query={query} />
  ) : (
    children(query.currentData)
  );
