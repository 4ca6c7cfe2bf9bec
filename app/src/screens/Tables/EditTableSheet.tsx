import {tableRoutes, type Table} from '@ropeline/core/contract/tables';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useEditTableMutation, useRemoveTableMutation} from '../../api/tables';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {FormSheet} from '../../components/form/FormSheet';
import {NumberField} from '../../components/form/NumberField';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';
import {useConfirmedAction} from '../../components/useConfirm';
import {SectionField} from './SectionField';

type Props = {table: Table; sections: string[]; onClose: () => void};

export const EditTableSheet = ({table, sections, onClose}: Props) => {
  const {t} = useTranslation();
  const [editTable] = useEditTableMutation();
  const [removeTable] = useRemoveTableMutation();
  const {id, label} = table;
  const form = useSchemaForm({
    schema: tableRoutes.add.body,
    defaults: table,
    onSubmit: async (_values, body) => {
      await editTable({params: {id}, body}).unwrap();
      toast.success(t('tables.saved'));
      onClose();
    },
  });
  const remove = useConfirmedAction(
    {
      title: t('tables.remove.title', {label}),
      message: t('tables.remove.message'),
      confirmLabel: t('common.remove'),
      danger: true,
    },
    async () => {
      const {retired} = await removeTable({params: {id}}).unwrap();
      toast.success(
        t(retired ? 'tables.remove.retired' : 'tables.remove.deleted', {label}),
      );
      onClose();
    },
  );

  return (
    <FormSheet
      form={form}
      title={t('tables.edit', {label})}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <Columns minWidth={120} gap={12}>
        <TextField
          form={form}
          name="label"
          kind="name"
          label={t('tables.fields.label')}
        />
        <NumberField
          form={form}
          name="capacity"
          label={t('tables.fields.capacity')}
          unit={t('terms.peopleUnit')}
        />
      </Columns>
      <SectionField
        form={form}
        name="section"
        label={t('tables.fields.section')}
        sections={sections}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={t('tables.remove.action')}
        busy={remove.busy}
        onPress={remove.run}
      />
    </FormSheet>
  );
};
