import type {CoverSchedule, Promotion} from '@ropeline/core/contract/pricing';
import {WEEK} from '@ropeline/core/covers';
import {i18n} from '../../locales/i18n';
import type {Formats} from '../../utils/format';

const {t} = i18n;

/** "Fri, Sat" or "Dec 31, 2027" */
export const coverNights = (
  {
    daysOfWeek,
    specificDate,
  }: Pick<CoverSchedule, 'daysOfWeek' | 'specificDate'>,
  format: Formats,
) => {
  if (specificDate) return format.date(specificDate);
  const days = WEEK.filter(day => daysOfWeek.includes(day));
  return days.length === WEEK.length
    ? t('covers.everyNight')
    : days.map(format.weekday).join(', ');
};

/** "22:00–02:00" or "All night" */
export const coverHours = ({
  fromTime,
  toTime,
}: Pick<CoverSchedule, 'fromTime' | 'toTime'>) =>
  fromTime === toTime
    ? t('covers.allNight')
    : t('common.hours', {from: fromTime, to: toTime});

/** "50% off", "$5.00 off" or "2 free heads" */
export const promotionOffer = (
  {kind, value}: Pick<Promotion, 'kind' | 'value'>,
  format: Formats,
) => {
  switch (kind) {
    case 'percent':
      return t('promotions.offers.percent', {value});
    case 'fixed':
      return t('promotions.offers.fixed', {amount: format.money(value)});
    case 'free_heads':
      return t('promotions.offers.freeHeads', {count: value});
  }
};
