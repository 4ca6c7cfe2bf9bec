import {useStaffNamesQuery} from '../../api/staff';
import {useCan} from '../../store/hooks';

/** The venue's promoters, and a chosen one who has since left. A promoter gets none. */
export const usePromoterOptions = (chosenId: string | null) => {
  const mayPick = useCan('guests.all');
  const {data: staff = []} = useStaffNamesQuery(undefined, {skip: !mayPick});
  return staff
    .filter(
      ({id, role, active}) =>
        id === chosenId || (active && role === 'promoter'),
    )
    .map(({id, displayName}) => ({value: id, label: displayName}));
};
