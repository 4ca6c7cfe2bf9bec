import {tableRoutes} from '@ropeline/core/contract/tables';
import {runOfLabels} from '@ropeline/core/tables';
import {useTranslation} from 'react-i18next';
import {useAddTablesMutation} from '../../api/tables';
import {Columns} from '../../components/Columns';
import {FormSheet} from '../../components/form/FormSheet';
import {NumberField} from '../../components/form/NumberField';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';
import {SectionField} from './SectionField';

type Props = {sections: string[]; onClose: () => void};

export const AddTablesSheet = ({sections, onClose}: Props) => {
  const {t} = useTranslation();
  const [addTables] = useAddTablesMutation();
  const form = useSchemaForm({
    schema: tableRoutes.addRun.body,
    defaults: {label: '', lastLabel: '', section: ''},
    onSubmit: async body => {
      const added = await addTables({body}).unwrap();
      toast.success(t('tables.added', {count: added.length}));
      onClose();
    },
  });
  const [label, lastLabel = ''] = form.watch(['label', 'lastLabel']);
  const count = runOfLabels(label.trim(), lastLabel.trim()).length || 1;

  return (
    <FormSheet
      form={form}
      title={t('tables.add')}
      subtitle={t('tables.fields.runHint')}
      submitLabel={t('tables.submit', {count})}
      onClose={onClose}>
      <Columns minWidth={120} gap={12}>
        <TextField
          form={form}
          name="label"
          kind="name"
          autoFocus
          label={t('tables.fields.label')}
          placeholder={t('tables.fields.labelExample')}
        />
        <TextField
          form={form}
          name="lastLabel"
          kind="name"
          optional
          label={t('tables.fields.lastLabel')}
          placeholder={t('tables.fields.lastLabelExample')}
        />
      </Columns>
      <NumberField
        form={form}
        name="capacity"
        label={t('tables.fields.capacity')}
        unit={t('terms.peopleUnit')}
      />
      <SectionField
        form={form}
        name="section"
        label={t('tables.fields.section')}
        sections={sections}
      />
    </FormSheet>
  );
};
