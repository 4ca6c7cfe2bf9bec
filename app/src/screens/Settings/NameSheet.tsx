import {accountRoutes} from '@ropeline/core/contract/accounts';
import {useTranslation} from 'react-i18next';
import {useRenameUserMutation} from '../../api/accounts';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';
import {useAppDispatch, useMember} from '../../store/hooks';
import {userChanged} from '../../store/sessionSlice';

type Props = {onClose: () => void};

export const NameSheet = ({onClose}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [renameUser] = useRenameUserMutation();
  const form = useSchemaForm({
    schema: accountRoutes.rename.body,
    defaults: {name: useMember().displayName},
    onSubmit: async body => {
      dispatch(userChanged(await renameUser({body}).unwrap()));
      toast.success(t('settings.name.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.name.title')}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        kind="name"
        autoFocus
        label={t('accounts.yourName')}
      />
    </FormSheet>
  );
};
