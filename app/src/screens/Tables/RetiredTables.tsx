import type {Table} from '@ropeline/core/contract/tables';
import {useTranslation} from 'react-i18next';
import {useEditTableMutation} from '../../api/tables';
import {Button} from '../../components/Button';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {joinDetails} from '../../utils/format';

type Props = {tables: Table[]};

export const RetiredTables = ({tables}: Props) => {
  const {t} = useTranslation();
  const [editTable] = useEditTableMutation();
  const restore = useAction(async ({id, label}: Table) => {
    await editTable({params: {id}, body: {retired: false}}).unwrap();
    toast.success(t('tables.retired.restored', {label}));
  });

  return (
    <Section
      title={t('tables.retired.title')}
      detail={t('tables.retired.hint')}>
      <RowGroup>
        {tables.map(table => (
          <MenuRow
            key={table.id}
            label={table.label}
            detail={joinDetails(
              table.section,
              t('tables.seats', {count: table.capacity}),
            )}
            trailing={
              <Button
                size="small"
                variant="outlined"
                label={t('tables.retired.restore')}
                spokenLabel={t('tables.retired.restoreNamed', {
                  label: table.label,
                })}
                disabled={restore.busy}
                onPress={() => restore.run(table)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
};
