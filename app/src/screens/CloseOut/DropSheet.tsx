import {closeOutRoutes, type Drawer} from '@ropeline/core/contract/closeOuts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useAddDropMutation} from '../../api/closeOuts';
import {FormSheet} from '../../components/form/FormSheet';
import {MoneyField} from '../../components/form/MoneyField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';

type Props = {drawer: Drawer; onClose: () => void};

export const DropSheet = ({drawer, onClose}: Props) => {
  const {t} = useTranslation();
  const {night, memberId, memberName} = drawer;
  const [localId] = useState(() => uuid());
  const [addDrop] = useAddDropMutation();
  const form = useSchemaForm({
    schema: closeOutRoutes.addDrop.body,
    defaults: {localId},
    onSubmit: async body => {
      await addDrop({params: {night, memberId}, body}).unwrap();
      toast.success(t('closeOut.drop.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('closeOut.drop.action')}
      subtitle={memberName}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <MoneyField
        form={form}
        name="amountCents"
        label={t('closeOut.amount')}
        hint={t('closeOut.drop.hint')}
      />
    </FormSheet>
  );
};
