import type {StaffMember} from '@ropeline/core/contract/staff';
import {can, canManageRole} from '@ropeline/core/permissions';
import {useTranslation} from 'react-i18next';
import {useEditMemberMutation} from '../../api/staff';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {PersonRow} from '../../components/PersonRow';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {useMember} from '../../store/hooks';
import {joinDetails} from '../../utils/format';

type Props = {member: StaffMember; onOpen: (member: StaffMember) => void};

export const MemberRow = ({member, onOpen}: Props) => {
  const {t} = useTranslation();
  const self = useMember();
  const [editMember] = useEditMemberMutation();
  const {id, displayName: name, email, role} = member;
  const mayManage = canManageRole(self.role, role);
  const roleName = t(`common.roles.${role}`);
  const reactivate = useAction(async () => {
    await editMember({params: {id}, body: {active: true}}).unwrap();
    toast.success(t('staff.member.reactivated', {name}));
  });

  return member.active ? (
    <PersonRow
      name={name}
      detail={joinDetails(id === self.id && t('staff.you'), email)}
      trailing={
        <Chip
          tone={can(role, 'staff.manage') ? 'amber' : 'blue'}
          label={roleName}
        />
      }
      onPress={mayManage ? () => onOpen(member) : undefined}
    />
  ) : (
    <PersonRow
      name={name}
      detail={joinDetails(roleName, email)}
      actions={
        mayManage && (
          <Button
            size="small"
            variant="outlined"
            label={t('staff.member.reactivate')}
            spokenLabel={t('staff.member.reactivateNamed', {name})}
            busy={reactivate.busy}
            onPress={reactivate.run}
          />
        )
      }
    />
  );
};
