import {skipToken} from '@reduxjs/toolkit/query';
import type {VenueEvent} from '@ropeline/core/contract/events';
import {useState} from 'react';
import {useEventQuery} from '../../api/events';
import {failedWith} from '../../api/failure';
import {usePickedRow} from '../../navigation/usePickedRow';
import {useLayout} from '../../utils/useLayout';

/**
 * The event beside the list. It stays when the list changes under it, as when a
 * draft is published, and gives way when another list is asked for.
 */
export const useShownEvent = (listName: string, events?: VenueEvent[]) => {
  const {split} = useLayout();
  const {pickedId: id, open, close} = usePickedRow('TicketSales');
  const [shownFor, setShownFor] = useState(listName);
  const own = useEventQuery(id ? {params: {id}} : skipToken);
  const listed = events?.find(event => event.id === id);

  if (split && events) {
    const [first] = events;
    const mayGo = !id || shownFor !== listName || failedWith(own.error, 404);
    if (mayGo && !listed && id !== first?.id) {
      if (first) open(first.id);
      else close();
    }
    if (shownFor !== listName) setShownFor(listName);
  }
  return {shown: listed ?? own.currentData, open};
};
