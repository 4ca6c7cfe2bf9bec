import type {CustomerMark} from '@ropeline/core/contract/customers';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../store/useFormat';
import {markLooks} from './markLooks';
import {Notice} from './Notice';

type Props = {mark: CustomerMark; action?: ReactNode};

export const MarkNotice = ({
  mark: {kind, reason, lastNight},
  action,
}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const label = t(`customers.marks.${kind}`);
  return (
    <Notice
      {...markLooks[kind]}
      title={
        lastNight
          ? t('customers.marks.through', {label, night: format.date(lastNight)})
          : label
      }
      message={reason}
      action={action}
    />
  );
};
