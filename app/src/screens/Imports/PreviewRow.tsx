import type {
  CheckedRow,
  ImportKind,
  ImportSheet,
} from '@ropeline/core/contract/imports';
import {typedRows} from '@ropeline/core/imports/columns';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {MarkChip} from '../../components/MarkChip';
import {PersonRow} from '../../components/PersonRow';
import {Text} from '../../components/Text';
import {joinDetails} from '../../utils/format';

export type RowLook = {detail: string; badge?: ReactNode; isSkipped?: boolean};

type Props = RowLook & {kind: ImportKind; sheet: ImportSheet; row: CheckedRow};

const TONES = {
  new: 'green',
  changed: 'blue',
  known: 'neutral',
  skipped: 'neutral',
  repeated: 'amber',
  bad: 'red',
} as const;

const typedValues = ({rows, columns}: ImportSheet, line: number) =>
  typedRows(
    rows.filter(row => row.line === line),
    columns,
  )[0]?.values;

export const PreviewRow = ({
  kind,
  sheet,
  row,
  detail,
  badge,
  isSkipped,
}: Props) => {
  const {t} = useTranslation();
  const {line, name, problem, banned} = row;
  const outcome = isSkipped ? 'skipped' : row.outcome;
  const place = t('imports.row', {line});
  const {phone, comp, status, refunded} =
    (problem && typedValues(sheet, line)) ?? {};
  return (
    <PersonRow
      name={name || t('imports.noName')}
      detail={problem ? place : detail}
      badges={
        problem ? (
          <Text variant="small" tone="red" style={styles.problem}>
            {t(`imports.problems.${problem}`, {
              phone,
              comp,
              status: joinDetails(status, refunded),
            })}
          </Text>
        ) : (
          (banned || badge) && (
            <>
              {banned && <MarkChip kind="banned" />}
              {badge}
            </>
          )
        )
      }
      trailing={
        <Chip
          tone={TONES[outcome]}
          label={t(
            outcome === 'known'
              ? `imports.${kind}.known`
              : `imports.outcomes.${outcome}`,
          )}
        />
      }
    />
  );
};

const styles = StyleSheet.create({problem: {flexShrink: 1}});
