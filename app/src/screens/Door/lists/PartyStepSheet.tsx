import type {Book} from '@ropeline/core/door/Book';
import type {Party} from '@ropeline/core/door/parties';
import {useNow, useTonight} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {EntrySheet} from '../../Guests/EntrySheet';
import {PartyCoverSheet} from '../charge/PartyCoverSheet';
import {useLiveBook} from '../hub/useHub';
import {ArrivalSheet} from './ArrivalSheet';
import {describeParty} from './describeParty';
import {PartySheet} from './PartySheet';
import type {PartyActions, PartyStep} from './usePartyActions';

type Props = {step: PartyStep; actions: PartyActions};

/** Another phone may edit a party while its sheet is open here. */
const current = (book: Book, {source, row}: Party): Party => {
  if (source === 'ticket')
    return {source, row: book.tickets.get(row.id) ?? row};
  if (source === 'guest_list')
    return {source, row: book.entries.get(row.id) ?? row};
  return {source, row: book.reservations.get(row.id) ?? row};
};

export const PartyStepSheet = ({step, actions}: Props) => {
  const book = useLiveBook();
  const night = useTonight();
  const party = current(book, step.party);
  const shown = describeParty(book, party, useNow(), useFormat());

  switch (step.name) {
    case 'details':
      return <PartySheet shown={shown} actions={actions} />;
    case 'arrival':
      return (
        <ArrivalSheet
          shown={shown}
          onCount={count => actions.letIn(party, count)}
          onClose={actions.close}
        />
      );
    case 'edit':
      return (
        <EntrySheet night={night} id={party.row.id} onClose={actions.close} />
      );
    case 'charge':
      return (
        <PartyCoverSheet
          entryId={party.row.id}
          name={shown.name}
          due={shown.headsDue}
          onClose={actions.close}
        />
      );
  }
};
