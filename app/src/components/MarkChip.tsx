import type {MarkKind} from '@ropeline/core/contract/customers';
import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';
import {markLooks} from './markLooks';

type Props = {kind: MarkKind};

export const MarkChip = ({kind}: Props) => {
  const {t} = useTranslation();
  return <Chip {...markLooks[kind]} label={t(`customers.marks.${kind}`)} />;
};
