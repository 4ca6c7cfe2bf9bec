import {useEffect, useMemo, useState} from 'react';
import {useDebounced} from '../utils/useDebounced';
import {List, type ListProps} from './List';
import {QueryFallback, type QueryProgress} from './QueryFallback';

type Pages<Item> = {pages: {items: Item[]}[]};

type Props<Item> = Pick<ListProps<Item>, 'renderItem' | 'header' | 'empty'> & {
  /** The result of a `pagedQuery` endpoint's hook. */
  query: QueryProgress & {
    data?: Pages<Item>;
    currentData?: Pages<Item>;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
  };
};

const keyOf = ({id}: {id: string}) => id;

export const PagedList = <Item extends {id: string}>({
  query,
  empty,
  ...list
}: Props<Item>) => {
  const {isFetching, hasNextPage, fetchNextPage} = query;
  // The last rows bridge a quick answer. Any longer, and they would pass for it.
  const isSlow = useDebounced(!query.currentData);
  const data =
    query.currentData ?? (isFetching && !isSlow ? query.data : undefined);
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );

  // A page that is asked for during a refresh is dropped, so it waits its turn.
  const [wantsMore, setWantsMore] = useState(false);
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage) fetchNextPage();
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  return (
    <List
      {...list}
      items={items}
      keyOf={keyOf}
      empty={query.currentData ? empty : <QueryFallback query={query} />}
      footer={
        hasNextPage ? (
          <QueryFallback query={{...query, refetch: fetchNextPage}} />
        ) : undefined
      }
      onEndReached={() => setWantsMore(hasNextPage)}
    />
  );
};
