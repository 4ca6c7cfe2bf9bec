import {staffRoutes} from '@ropeline/core/contract/staff';
import type {Role} from '@ropeline/core/permissions';
import {useTranslation} from 'react-i18next';
import {useInviteMutation} from '../../api/staff';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';
import {RoleField} from './RoleField';

type Props = {role: Role; onClose: () => void};

export const NewInviteSheet = ({role, onClose}: Props) => {
  const {t} = useTranslation();
  const [invite] = useInviteMutation();
  const form = useSchemaForm({
    schema: staffRoutes.invite.body,
    defaults: {displayName: '', email: '', role},
    onSubmit: async body => {
      const {email} = await invite({body}).unwrap();
      toast.success(t('staff.invite.sent', {email}));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('staff.invite.title')}
      submitLabel={t('staff.invite.submit')}
      onClose={onClose}>
      <TextField
        form={form}
        name="displayName"
        kind="name"
        autoFocus
        label={t('terms.fields.name')}
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('terms.fields.email')}
        hint={t('staff.invite.emailHint')}
      />
      <RoleField form={form} name="role" label={t('staff.fields.role')} />
    </FormSheet>
  );
};
