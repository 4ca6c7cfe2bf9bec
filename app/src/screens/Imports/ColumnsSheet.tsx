import type {
  Columns,
  ImportField,
  ImportKind,
  ImportSheet,
} from '@ropeline/core/contract/imports';
import {IMPORT_FIELDS, NEEDED_FIELD} from '@ropeline/core/imports/columns';
import {pickBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SelectBox} from '../../components/form/SelectBox';
import {Sheet} from '../../components/Sheet';
import {joinDetails} from '../../utils/format';

type Props = {
  kind: ImportKind;
  sheet: ImportSheet;
  onChange: (columns: Columns) => void;
  onClose: () => void;
};

const EXAMPLES = 2;
const EXAMPLE_LENGTH = 40;

export const ColumnsSheet = ({kind, sheet, onChange, onClose}: Props) => {
  const {t} = useTranslation();
  const [columns, setColumns] = useState(sheet.columns);
  const needed = NEEDED_FIELD[kind];
  const isComplete = columns[needed] !== undefined;

  const options = sheet.titles.map((title, index) => ({
    value: index,
    label: title || t('imports.columns.unnamed', {number: index + 1}),
    detail: joinDetails(
      ...sheet.rows
        .slice(0, EXAMPLES)
        .map(({cells}) => cells[index]?.slice(0, EXAMPLE_LENGTH)),
    ),
  }));

  /** A column feeds one field, so picking it takes it from any other. */
  const assign = (field: ImportField, column: number | null) =>
    setColumns({
      ...pickBy(columns, (used, other) => used !== column && other !== field),
      ...(column !== null && {[field]: column}),
    });

  return (
    <Sheet
      title={t('imports.columns.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('imports.columns.apply')}
          disabled={!isComplete}
          onPress={() => {
            onChange(columns);
            onClose();
          }}
        />
      }>
      {IMPORT_FIELDS[kind].map(field => (
        <SelectBox<number | null>
          key={field}
          label={t(`imports.fields.${field}`)}
          hint={options.find(({value}) => value === columns[field])?.detail}
          error={
            field === needed && !isComplete
              ? t(`imports.${kind}.neededColumn`)
              : undefined
          }
          options={[
            {value: null, label: t('imports.columns.unused')},
            ...options,
          ]}
          value={columns[field] ?? null}
          onChange={column => assign(field, column)}
        />
      ))}
    </Sheet>
  );
};
