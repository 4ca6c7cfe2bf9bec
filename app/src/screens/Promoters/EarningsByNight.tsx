import type {PromoterEarnings} from '@ropeline/core/contract/promoters';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../components/MenuRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

export const EarningsByNight = ({nights}: Pick<PromoterEarnings, 'nights'>) => {
  const {t} = useTranslation();
  const format = useFormat();
  const atRate = (work: 'arrived' | 'tickets', count: number, rate: number) =>
    count > 0 &&
    t('promoters.counts.atRate', {
      work: t(`promoters.counts.${work}`, {count}),
      rate: format.money(rate),
    });

  return (
    <Section title={t('promoters.nights.title')}>
      {nights.length === 0 ? (
        <Notice tone="neutral" message={t('promoters.nights.none')} />
      ) : (
        <RowGroup>
          {nights.map(row => (
            <MenuRow
              key={row.night}
              label={format.night(row.night)}
              detail={joinDetails(
                row.listed > 0 &&
                  t('promoters.counts.listed', {count: row.listed}),
                atRate('arrived', row.arrived, row.perArrivalCents),
                atRate('tickets', row.tickets, row.perTicketCents),
              )}
              trailing={
                <Text variant="strong" figures>
                  {format.money(row.payoutCents)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};
