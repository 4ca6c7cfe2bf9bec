import type {Report} from '@ropeline/core/contract/reports';
import {useTranslation} from 'react-i18next';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {SharePie} from '../../components/charts/SharePie';
import {Columns} from '../../components/Columns';
import {EmptyState} from '../../components/EmptyState';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {FigureTable} from './FigureTable';

const RANKINGS = ['topByVisits', 'topBySpend'] as const;

export const CustomersReport = ({report: {customers}}: {report: Report}) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();

  if (RANKINGS.every(ranking => customers[ranking].length === 0)) {
    return (
      <EmptyState
        picture="people"
        title={t('reports.customers.emptyTitle')}
        message={t('reports.customers.empty')}
      />
    );
  }
  return (
    <Columns minWidth={300}>
      <FiguresCard
        title={t('reports.customers.loyalty')}
        detail={t('reports.customers.loyaltyNote')}>
        <SharePie
          label={t('reports.customers.guests')}
          parts={['new', 'returning']}
          sizeOf={part => customers[part]}
          formatValue={format.count}
        />
      </FiguresCard>

      {RANKINGS.map(ranking => (
        <FiguresCard
          key={ranking}
          title={t(`reports.customers.${ranking}.title`)}
          empty={
            customers[ranking].length === 0 &&
            t(`reports.customers.${ranking}.empty`)
          }>
          <FigureTable
            ranked
            headings={[
              t('reports.customers.visits'),
              t('reports.customers.spend'),
            ]}
            rows={customers[ranking].map(({id, name, visits, spendCents}) => ({
              key: id,
              name,
              figures: [format.count(visits), format.money(spendCents)],
              onPress: () => go.to('Customer', {id}),
            }))}
          />
        </FiguresCard>
      ))}
    </Columns>
  );
};
