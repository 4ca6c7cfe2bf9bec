import {MAX_PARTY_SIZE} from '@ropeline/core/contract/fields';
import type {Heads} from '@ropeline/core/door/taps';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChargeSheet, type ChargeProps} from './ChargeSheet';
import {HeadSteppers} from './HeadSteppers';

type Props = ChargeProps & {tapped: Heads};

export const GaCoverSheet = ({tapped, ...charge}: Props) => {
  const {t} = useTranslation();
  const [changed, setHeads] = useState<Heads>();
  // The last tap may still be on its way to the disk when this opens.
  const heads = changed ?? tapped;
  return (
    <ChargeSheet
      {...charge}
      title={t('door.charge.cover')}
      subtitle={t('terms.entrances.ga')}
      item={{kind: 'cover_ga', ...heads}}>
      <HeadSteppers
        audience="ga"
        heads={heads}
        max={MAX_PARTY_SIZE}
        onChange={(gender, count) => setHeads({...heads, [gender]: count})}
      />
    </ChargeSheet>
  );
};
