import {skipToken} from '@reduxjs/toolkit/query';
import {useGuestEntryQuery} from '../../api/guests';

/** The entry that an editor must wait for. A new party has none. */
export const useEntry = (id: string | undefined, night: string) => {
  const query = useGuestEntryQuery(
    id ? {params: {id}, query: {night}} : skipToken,
  );
  const entry = query.currentData;
  return {query, entry, isReady: !id || entry !== undefined};
};
