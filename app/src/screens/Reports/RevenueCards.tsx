import {saleKind} from '@ropeline/core/contract/enums';
import {tender, type Report} from '@ropeline/core/contract/reports';
import {plainAmount} from '@ropeline/core/money';
import {useTranslation} from 'react-i18next';
import {shortNumber} from '../../components/charts/axis';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {SharePie} from '../../components/charts/SharePie';
import {Columns} from '../../components/Columns';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {FigureTable} from './FigureTable';
import {TimeChart} from './TimeChart';

export const RevenueCards = ({report}: {report: Report}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {currency} = useVenue();
  return (
    <Columns max={2}>
      <FiguresCard
        title={t('reports.venue.byType')}
        detail={t('reports.paidSales', {count: report.totals.sales})}>
        <SharePie
          label={t('terms.fields.total')}
          parts={saleKind.options}
          sizeOf={kind => report.revenueByType[kind].revenueCents}
          formatValue={format.money}
        />
      </FiguresCard>
      {report.from < report.to && (
        <FiguresCard
          title={t('reports.venue.overTime')}
          detail={t('reports.venue.inCurrency', {currency})}>
          <TimeChart
            name={t('reports.revenue')}
            range={report}
            rows={report.nights}
            heightOf={night => night.revenueCents}
            formatValue={format.money}
            formatTick={amount =>
              shortNumber(Number(plainAmount(amount, currency)))
            }
          />
        </FiguresCard>
      )}
      <FiguresCard
        title={t('reports.venue.byTender')}
        detail={t('reports.venue.terminalNote')}>
        <SharePie
          label={t('terms.fields.total')}
          parts={tender.options}
          sizeOf={method => report.revenueByTender[method].revenueCents}
          formatValue={format.money}
        />
      </FiguresCard>
      <FiguresCard
        title={t('reports.venue.promotions')}
        empty={
          report.promotions.length === 0 && t('reports.venue.noPromotions')
        }>
        <FigureTable
          headings={[
            t('reports.venue.uses'),
            t('reports.discounts'),
            t('reports.revenue'),
          ]}
          rows={report.promotions.map(promotion => ({
            key: promotion.id,
            name: promotion.name,
            figures: [
              format.count(promotion.sales),
              format.money(promotion.discountCents),
              format.money(promotion.revenueCents),
            ],
          }))}
        />
      </FiguresCard>
    </Columns>
  );
};
