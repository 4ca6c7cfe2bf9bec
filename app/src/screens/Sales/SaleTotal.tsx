import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {themedStyles} from '../../constants/palette';
import {useFormat} from '../../store/useFormat';
import {SaleStatusChip} from './SaleStatusChip';
import {itemsOf, type ShownSale} from './shownSale';

type Props = {sale: ShownSale};

export const SaleTotal = ({sale}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {lines, promotion} = itemsOf(sale);

  return (
    <Card
      title={t(`sales.kinds.${sale.kind}`)}
      detail={format.dateTime(sale.createdAt)}
      action={<SaleStatusChip sale={sale} />}>
      <View>
        {lines.map(({label, quantity, unitPriceCents}) => (
          <DetailRow
            key={label}
            label={t('sales.line', {quantity, label})}
            value={format.money(quantity * unitPriceCents)}
          />
        ))}
        {promotion && (
          <DetailRow
            label={promotion.name}
            value={format.money(-promotion.discountCents)}
          />
        )}
        <View style={styles.total}>
          <DetailRow
            strong
            label={t('terms.fields.total')}
            value={format.money(sale.amountCents)}
          />
        </View>
      </View>
    </Card>
  );
};

const useStyles = themedStyles(palette => ({
  total: {marginBottom: -8, borderTopWidth: 1, borderTopColor: palette.outline},
}));
