import {can} from '@ropeline/core/permissions';
import {useStaffNamesQuery} from '../../api/staff';

/** Everyone whose role takes money at the door, as options for a picker. */
export const useCashiers = () => {
  const {data: staff = []} = useStaffNamesQuery();
  return staff
    .filter(({role}) => can(role, 'door.charge'))
    .map(({id, displayName, active}) => ({
      value: id,
      label: displayName,
      active,
    }));
};
