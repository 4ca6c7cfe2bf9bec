import {closeOutRoutes, type Drawer} from '@ropeline/core/contract/closeOuts';
import {useTranslation} from 'react-i18next';
import {useSetFloatMutation} from '../../api/closeOuts';
import {FormSheet} from '../../components/form/FormSheet';
import {MoneyField} from '../../components/form/MoneyField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';

type Props = {drawer: Drawer; onClose: () => void};

export const FloatSheet = ({drawer, onClose}: Props) => {
  const {t} = useTranslation();
  const {night, memberId, memberName, floatCents} = drawer;
  const [setFloat] = useSetFloatMutation();
  const form = useSchemaForm({
    schema: closeOutRoutes.setFloat.body,
    defaults: {amountCents: floatCents},
    onSubmit: async body => {
      await setFloat({params: {night, memberId}, body}).unwrap();
      toast.success(t('closeOut.float.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('closeOut.float.action')}
      subtitle={memberName}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <MoneyField
        form={form}
        name="amountCents"
        blank={0}
        label={t('closeOut.amount')}
        hint={t('closeOut.float.hint')}
      />
    </FormSheet>
  );
};
