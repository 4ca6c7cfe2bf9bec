import {createContext, useContext, useEffect, useRef} from 'react';
import {useAppSelector} from '../store/hooks';

/** False for a screen that lies under another, or in a tab that is not selected. */
export const InViewContext = createContext(true);

export type QueryHook = (...args: unknown[]) => {
  isUninitialized: boolean;
  isFetching: boolean;
  refetch: () => unknown;
};

/**
 * Makes a query hook ask again when the server has news. A screen out of view
 * keeps its data, and asks once when it comes back.
 */
export const keptLive = (useQuery: QueryHook): QueryHook =>
  function useLiveQuery(...args) {
    const result = useQuery(...args);
    const {isUninitialized, isFetching, refetch} = result;
    const inView = useContext(InViewContext);
    const revision = useAppSelector(({connection}) =>
      inView ? connection.revision : null,
    );
    const askedAt = useRef(revision);

    useEffect(() => {
      // An answer on its way may be older than the news, so it is waited for.
      if (revision === null || revision === askedAt.current || isFetching)
        return;
      askedAt.current = revision;
      if (!isUninitialized) refetch();
    }, [revision, isUninitialized, isFetching, refetch]);

    return result;
  };
