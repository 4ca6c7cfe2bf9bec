import type {NightRange} from '@ropeline/core/contract/reports';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../store/useFormat';

/** "Jan 9, 2027 – Jan 15, 2027" */
export const useRangeText = ({from, to}: NightRange) => {
  const {t} = useTranslation();
  const {date} = useFormat();
  return from === to
    ? date(from)
    : t('common.range.span', {from: date(from), to: date(to)});
};
