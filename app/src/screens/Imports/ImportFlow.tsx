import type {CheckedRow} from '@ropeline/core/contract/imports';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLeaveGuard} from '../../components/form/useLeaveGuard';
import {toast} from '../../components/toast';
import {useGo} from '../../navigation/useGo';
import {ReviewStep, type ReviewProps} from './ReviewStep';
import {SourceStep} from './SourceStep';

export const ImportFlow = <Row extends CheckedRow>(props: ReviewProps<Row>) => {
  const {t} = useTranslation();
  const go = useGo();
  const {job, subtitle} = props;
  const {kind, sheet, isDone, savedCount} = job;
  const [text, setText] = useState('');

  useLeaveGuard(!isDone && (sheet !== null || text.trim() !== ''));
  useEffect(() => {
    if (!isDone) return;
    toast.success(t(`imports.${kind}.done`, {count: savedCount}));
    go.back();
  }, [isDone, kind, savedCount, go, t]);

  return sheet ? (
    <ReviewStep {...props} sheet={sheet} />
  ) : (
    <SourceStep job={job} subtitle={subtitle} text={text} onType={setText} />
  );
};
