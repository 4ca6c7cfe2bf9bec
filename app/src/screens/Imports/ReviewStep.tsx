import type {CheckedRow} from '@ropeline/core/contract/imports';
import {NEEDED_FIELD} from '@ropeline/core/imports/columns';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {List} from '../../components/List';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {ColumnsSheet} from './ColumnsSheet';
import {groupRows, ROW_GROUPS, type RowGroupName} from './groupRows';
import {PreviewRow, type RowLook} from './PreviewRow';
import {ReviewSummary} from './ReviewSummary';
import {SourceCard} from './SourceCard';
import {StepFooter} from './StepFooter';
import type {Import, NamedSheet} from './useImport';

export type ReviewProps<Row extends CheckedRow> = {
  job: Import<Row>;
  subtitle?: string;
  /** The rows that confirming would save, and one line about them. */
  chosen: Row[];
  chosenDetail: string;
  /** Why they cannot be saved as they are. */
  obstacle?: string | null;
  options?: ReactNode;
  lookOf: (row: Row) => RowLook;
};

export const ReviewStep = <Row extends CheckedRow>({
  job,
  sheet,
  subtitle,
  chosen,
  chosenDetail,
  obstacle,
  options,
  lookOf,
}: ReviewProps<Row> & {sheet: NamedSheet}) => {
  const {t} = useTranslation();
  const {kind, rows} = job;
  const lacksColumn = sheet.columns[NEEDED_FIELD[kind]] === undefined;
  const [isPickingColumns, setPickingColumns] = useState(lacksColumn);
  const [picked, setPicked] = useState<RowGroupName>('all');
  const groups = useMemo(() => groupRows(rows ?? []), [rows]);
  const filters = ROW_GROUPS.filter(name => groups[name].length > 0);
  const shown = filters.includes(picked) ? picked : 'all';

  const confirm = {
    label:
      chosen.length > 0
        ? t(`imports.${kind}.confirm`, {count: chosen.length})
        : t('imports.nothingNew'),
    disabled: chosen.length === 0 || Boolean(obstacle),
    onPress: () => job.save(sheet, chosen),
  };
  const checkAgain = {
    label: t('imports.preview'),
    onPress: () => (lacksColumn ? setPickingColumns(true) : job.check(sheet)),
  };

  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={subtitle}
      scroll={false}
      footer={
        <>
          {!job.progress && job.savedCount > 0 && !job.isDone && (
            <Notice
              title={t(`imports.${kind}.done`, {count: job.savedCount})}
              message={t('imports.interrupted')}
            />
          )}
          {!job.progress && obstacle ? (
            <Notice tone="amber" message={obstacle} />
          ) : null}
          <StepFooter job={job} {...(rows ? confirm : checkAgain)} />
        </>
      }>
      <List
        items={groups[shown]}
        keyOf={({line}) => String(line)}
        renderItem={row => (
          <PreviewRow kind={kind} sheet={sheet} row={row} {...lookOf(row)} />
        )}
        empty={<></>}
        header={
          <>
            <SourceCard
              kind={kind}
              sheet={sheet}
              onPickColumns={() => setPickingColumns(true)}
              onStartOver={job.startOver}>
              {options}
            </SourceCard>
            {rows && (
              <ReviewSummary
                groups={groups}
                chosenCount={chosen.length}
                chosenDetail={chosenDetail}
              />
            )}
            {filters.length > 1 && (
              <Segments
                label={t('common.show')}
                options={filters.map(value => ({
                  value,
                  label: t(`imports.filters.${value}`),
                }))}
                value={shown}
                onChange={setPicked}
              />
            )}
          </>
        }
      />
      {isPickingColumns && (
        <ColumnsSheet
          kind={kind}
          sheet={sheet}
          onChange={columns => job.check({...sheet, columns})}
          onClose={() => setPickingColumns(false)}
        />
      )}
    </Screen>
  );
};
