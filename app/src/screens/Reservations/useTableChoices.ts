import {holdsOverlap, type Hold} from '@ropeline/core/reservations';
import {useTranslation} from 'react-i18next';
import {useTableBoardQuery} from '../../api/reservations';
import {joinDetails} from '../../utils/format';
import {useHoldText} from './useHoldText';

/** A night's tables as options, each saying who holds it during `hold`. */
export const useTableChoices = (night: string, hold?: Hold, ownId?: string) => {
  const {t} = useTranslation();
  const holdText = useHoldText();
  // Another night's tables stay on offer while this one's load.
  const {data: tables} = useTableBoardQuery({query: {night}});

  return tables?.map(({id, label, section, capacity, reservations}) => {
    const holder = reservations.find(
      other => other.id !== ownId && hold && holdsOverlap(hold, other),
    );
    const heldFor =
      holder &&
      t('reservations.editor.heldFor', {
        hours: holdText(holder),
        name: holder.name,
      });
    return {
      value: id,
      label,
      capacity,
      heldFor,
      detail: joinDetails(
        heldFor ?? (hold && t('reservations.board.free')),
        t('tables.seats', {count: capacity}),
        section,
      ),
    };
  });
};
