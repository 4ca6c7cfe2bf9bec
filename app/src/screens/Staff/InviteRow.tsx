import type {Invite} from '@ropeline/core/contract/staff';
import {MINUTE_MS, toMillis} from '@ropeline/core/nights';
import {canManageRole} from '@ropeline/core/permissions';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {PersonRow} from '../../components/PersonRow';
import {useNow} from '../../store/clock';
import {useMember} from '../../store/hooks';

type Props = {invite: Invite; onOpen: (invite: Invite) => void};

export const InviteRow = ({invite, onOpen}: Props) => {
  const {t} = useTranslation();
  const mayManage = canManageRole(useMember().role, invite.role);
  const hasExpired = toMillis(invite.expiresAt) <= useNow(MINUTE_MS);
  return (
    <PersonRow
      name={invite.displayName}
      detail={invite.email}
      trailing={
        <>
          <Chip label={t(`common.roles.${invite.role}`)} />
          {hasExpired && <Chip tone="red" label={t('staff.invite.expired')} />}
        </>
      }
      onPress={mayManage ? () => onOpen(invite) : undefined}
    />
  );
};
