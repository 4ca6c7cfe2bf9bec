import {admittedEventIds} from '@ropeline/core/door/eventChoice';
import {admittingEvents} from '@ropeline/core/door/verdicts';
import {MINUTE_MS} from '@ropeline/core/nights';
import {z} from 'zod';
import {useNow} from '../../../store/clock';
import {useAppSelector} from '../../../store/hooks';
import {useRemembered} from '../../../store/useRemembered';
import {useHub} from '../hub/useHub';

const ids = z.array(z.string());
const eventChoice = z.object({offered: ids, admitted: ids});

/** The events whose tickets pass now, and which of them this door admits. */
export const useDoorEvents = () => {
  const {book} = useHub();
  // Not `useLiveBook`, which would draw the scanner again at every scan.
  useAppSelector(() => book.events.version);
  const [choice, setChoice, isRead] = useRemembered('doorEvents', eventChoice, {
    offered: [],
    admitted: [],
  });
  const passing = admittingEvents(book, useNow(MINUTE_MS));
  const offered = passing.map(event => event.id);
  const chosenIds = admittedEventIds(offered, choice);

  return {
    isRead,
    passing,
    admitted: passing.filter(({id}) => chosenIds?.includes(id) ?? true),
    mustAsk: isRead && !chosenIds,
    /** Left out with one event, so that the server may know of a newer one. */
    eventIds: chosenIds && passing.length > 1 ? chosenIds : undefined,
    choose: (admitted: string[]) => setChoice({offered, admitted}),
  };
};

export type DoorEvents = ReturnType<typeof useDoorEvents>;
