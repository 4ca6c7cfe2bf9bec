import type {OperationOf} from '@ropeline/core/contract/operations';
import {markOf} from '@ropeline/core/door/parties';
import {messageOf} from '../../../api/failure';
import {useDevice} from '../../../device/useDevice';
import {useTonight} from '../../../store/clock';
import {useHub} from '../hub/useHub';
import {colourOf, type ScanOutcome} from './scanOutcome';

const signals = {green: 'admitted', amber: 'warning', red: 'refused'} as const;

export const useAdmit = (eventIds?: string[]) => {
  const {door, book, showOutcome} = useHub();
  const {feedback} = useDevice();
  const night = useTonight();

  const judge = (
    ticket: OperationOf<'admit'>['ticket'],
  ): Promise<ScanOutcome> =>
    door.admit(ticket, eventIds).catch(error => ({failure: messageOf(error)}));

  const announce = (outcome: ScanOutcome) => {
    showOutcome(outcome);
    feedback.signal(signals[colourOf(outcome)]);
  };

  return {
    byCode: async (code: string) => {
      // The last guest's green must not pass for this one's.
      showOutcome(null);
      const outcome = await judge({code});
      const mark = markOf(book, outcome.ticket?.customerId ?? null, night);
      announce({...outcome, mark});
    },
    /** From a row, which shows its own mark and its own check-in. */
    byId: async (id: string) => {
      const outcome = await judge({id});
      if (colourOf(outcome) === 'green') feedback.signal('admitted');
      else announce(outcome);
    },
  };
};
