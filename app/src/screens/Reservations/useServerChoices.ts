import {useStaffNamesQuery} from '../../api/staff';
import {useCan} from '../../store/hooks';

/** The active servers as options, and whoever is assigned already. */
export const useServerChoices = (assignedId?: string | null) => {
  const {currentData: staff} = useStaffNamesQuery(undefined, {
    skip: !useCan('reservations.all'),
  });
  return staff
    ?.filter(
      ({id, role, active}) =>
        (active && role === 'server') || id === assignedId,
    )
    .map(({id, displayName}) => ({value: id, label: displayName}));
};
