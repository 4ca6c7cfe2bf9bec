import type {ImportKind} from '@ropeline/core/contract/imports';
import {IMPORT_FIELDS} from '@ropeline/core/imports/columns';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {joinDetails} from '../../utils/format';
import type {NamedSheet} from './useImport';

type Props = {
  kind: ImportKind;
  sheet: NamedSheet;
  onPickColumns: () => void;
  onStartOver: () => void;
  /** One more row. */
  children: ReactNode;
};

export const SourceCard = ({
  kind,
  sheet,
  onPickColumns,
  onStartOver,
  children,
}: Props) => {
  const {t} = useTranslation();
  const used = IMPORT_FIELDS[kind]
    .filter(field => sheet.columns[field] !== undefined)
    .map(field => t(`imports.fields.${field}`));
  return (
    <RowGroup>
      <MenuRow
        icon={FileSpreadsheet}
        label={sheet.name}
        detail={t('imports.rows', {count: sheet.rows.length})}
        trailing={
          <Button
            size="small"
            variant="quiet"
            label={t('imports.changeSource')}
            onPress={onStartOver}
          />
        }
      />
      <MenuRow
        icon={Columns3}
        label={t('imports.columns.title')}
        detail={joinDetails(...used)}
        onPress={onPickColumns}
      />
      {children}
    </RowGroup>
  );
};
