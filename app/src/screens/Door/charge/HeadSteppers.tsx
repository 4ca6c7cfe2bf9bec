import {gender, type Gender} from '@ropeline/core/contract/enums';
import {coverInForce} from '@ropeline/core/door/offers';
import type {Heads} from '@ropeline/core/door/taps';
import {MINUTE_MS} from '@ropeline/core/nights';
import {useTranslation} from 'react-i18next';
import {Stepper} from '../../../components/Stepper';
import {useNow} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {useLiveBook} from '../hub/useHub';

type Props = {
  audience: 'ga' | 'guest_list';
  heads: Heads;
  max: number;
  onChange: (gender: Gender, count: number) => void;
};

export const HeadSteppers = ({audience, heads, max, onChange}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const cover = coverInForce(useLiveBook(), audience, useNow(MINUTE_MS));
  const prices = {men: cover?.priceMenCents, women: cover?.priceWomenCents};

  return gender.options.map(who => (
    <Stepper
      key={who}
      label={t(`terms.genders.${who}`)}
      detail={t('door.charge.each', {price: format.money(prices[who] ?? 0)})}
      value={heads[who]}
      max={max}
      onChange={count => onChange(who, count)}
    />
  ));
};
