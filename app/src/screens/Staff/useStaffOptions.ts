import type {Role} from '@ropeline/core/permissions';
import {useStaffNamesQuery} from '../../api/staff';
import {useCan} from '../../store/hooks';

/** The active members of a role as options, and a chosen one who has since left it. */
export const useStaffOptions = (wanted: Role, chosenId?: string | null) => {
  const {currentData: staff} = useStaffNamesQuery(undefined, {
    skip: !useCan('door.open'),
  });
  return staff
    ?.filter(
      ({id, role, active}) => id === chosenId || (active && role === wanted),
    )
    .map(({id, displayName}) => ({value: id, label: displayName}));
};
