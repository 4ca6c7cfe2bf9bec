import type {Invite} from '@ropeline/core/contract/staff';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../../api/staff';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {useConfirmedAction} from '../../components/useConfirm';
import {useFormat} from '../../store/useFormat';

type Props = {invite: Invite; onClose: () => void};

export const InviteSheet = ({
  invite: {id, email, displayName, role, expiresAt},
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();

  const resend = useAction(async () => {
    await resendInvite({params: {id}}).unwrap();
    toast.success(t('staff.invite.sent', {email}));
    onClose();
  });
  const revoke = useConfirmedAction(
    {
      title: t('staff.invite.revokeTitle'),
      message: t('staff.invite.revokeMessage', {email}),
      confirmLabel: t('staff.invite.revoke'),
      danger: true,
    },
    async () => {
      await revokeInvite({params: {id}}).unwrap();
      toast.success(t('staff.invite.revoked'));
      onClose();
    },
  );

  return (
    <Sheet
      title={displayName}
      subtitle={email}
      onClose={onClose}
      footer={
        <>
          <Button
            icon={Send}
            label={t('staff.invite.resend')}
            busy={resend.busy}
            onPress={resend.run}
          />
          <Button
            variant="danger"
            label={t('staff.invite.revoke')}
            busy={revoke.busy}
            onPress={revoke.run}
          />
        </>
      }>
      <RowGroup>
        <DetailRow
          label={t('staff.fields.role')}
          value={t(`common.roles.${role}`)}
        />
        <DetailRow
          label={t('staff.invite.expires')}
          value={format.dateTime(expiresAt)}
        />
      </RowGroup>
    </Sheet>
  );
};
