import {staffRoutes} from '@ropeline/core/contract/staff';
import {useTranslation} from 'react-i18next';
import {useInviteMutation} from '../../api/staff';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';
import {RoleField} from './RoleField';

type Props = {onClose: () => void};

export const NewInviteSheet = ({onClose}: Props) => {
  const {t} = useTranslation();
  const [invite] = useInviteMutation();
  const form = useSchemaForm({
    schema: staffRoutes.invite.body,
    defaults: {displayName: '', email: '', role: 'door'},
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
        label={t('staff.fields.name')}
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('staff.fields.email')}
        hint={t('staff.invite.emailHint')}
      />
      <RoleField form={form} name="role" label={t('staff.fields.role')} />
    </FormSheet>
  );
};
