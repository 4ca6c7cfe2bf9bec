import type {Dashboard} from '@ropeline/core/contract/dashboard';
import {saleKind} from '@ropeline/core/contract/enums';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {SharePie} from '../../components/charts/SharePie';
import {Inline} from '../../components/Inline';
import {Text} from '../../components/Text';
import {themedStyles} from '../../constants/palette';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';

export const RevenueCard = ({figures}: {figures: Dashboard}) => {
  const {t} = useTranslation();
  const go = useGo();
  const styles = useStyles();
  const format = useFormat();
  const {night, revenueByType, reservations} = figures;
  const beside = [
    [t('dashboard.revenue.deposits'), reservations.depositCents],
    [t('dashboard.revenue.minimums'), reservations.minSpendCents],
  ] as const;

  return (
    <FiguresCard
      title={t('reports.venue.byType')}
      detail={t('reports.paidSales', {
        count: sumBy(Object.values(revenueByType), type => type.sales),
      })}
      action={
        <Button
          variant="quiet"
          size="small"
          label={t('dashboard.revenue.openSales')}
          onPress={() => go.to('Sales', {night})}
        />
      }>
      <SharePie
        label={t('reports.revenue')}
        parts={saleKind.options}
        sizeOf={kind => revenueByType[kind].revenueCents}
        formatValue={format.money}
      />
      {reservations.count > 0 && (
        <Inline wrap style={styles.beside}>
          {beside.map(([label, amount]) => (
            <View
              key={label}
              role="group"
              aria-label={label}
              style={styles.amount}>
              <Text variant="caption" tone="secondary">
                {label}
              </Text>
              <Text variant="strong" figures>
                {format.money(amount)}
              </Text>
            </View>
          ))}
          <Text variant="caption" tone="secondary" style={styles.note}>
            {t('dashboard.revenue.notRevenue')}
          </Text>
        </Inline>
      )}
    </FiguresCard>
  );
};

const useStyles = themedStyles(palette => ({
  amount: {flexGrow: 1},
  beside: {
    rowGap: 4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  note: {fontWeight: '500'},
}));
