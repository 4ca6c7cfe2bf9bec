import {staffRoutes, type StaffMember} from '@ropeline/core/contract/staff';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {useEditMemberMutation} from '../../api/staff';
import {Button} from '../../components/Button';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/toast';
import {useConfirmedAction} from '../../components/useConfirm';
import {RoleField} from './RoleField';

type Props = {member: StaffMember; isLastOwner: boolean; onClose: () => void};

export const MemberSheet = ({member, isLastOwner, onClose}: Props) => {
  const {t} = useTranslation();
  const [editMember] = useEditMemberMutation();
  const {id, displayName: name, role} = member;

  const form = useSchemaForm({
    schema: staffRoutes.edit.body,
    defaults: {displayName: name, role},
    onSubmit: async (_values, body) => {
      await editMember({params: {id}, body}).unwrap();
      toast.success(t('staff.member.saved'));
      onClose();
    },
  });
  const deactivate = useConfirmedAction(
    {
      title: t('staff.member.deactivateTitle', {name}),
      message: t('staff.member.deactivateMessage'),
      confirmLabel: t('staff.member.deactivate'),
      danger: true,
    },
    async () => {
      await editMember({params: {id}, body: {active: false}}).unwrap();
      toast.success(t('staff.member.deactivated', {name}));
      onClose();
    },
  );

  return (
    <FormSheet
      form={form}
      title={name}
      subtitle={member.email}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        form={form}
        name="displayName"
        kind="name"
        label={t('terms.fields.name')}
      />
      {isLastOwner ? (
        <Notice message={t('staff.member.lastOwner')} />
      ) : (
        <>
          <RoleField form={form} name="role" label={t('staff.fields.role')} />
          <Button
            variant="danger"
            icon={UserX}
            label={t('staff.member.deactivate')}
            busy={deactivate.busy}
            onPress={deactivate.run}
          />
        </>
      )}
    </FormSheet>
  );
};
