import type {CoverSchedule} from '@ropeline/core/contract/pricing';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../../components/Inline';
import {Text} from '../../components/Text';
import {useFormat} from '../../store/useFormat';

type Props = {cover: CoverSchedule};

export const CoverPrices = ({cover}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const prices = [
    {label: t('terms.genders.men'), cents: cover.priceMenCents},
    {label: t('terms.genders.women'), cents: cover.priceWomenCents},
  ];
  return (
    <Inline wrap style={styles.prices}>
      {prices.map(({label, cents}) => (
        <View key={label} style={styles.price}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant="strong" figures>
            {format.money(cents)}
          </Text>
        </View>
      ))}
    </Inline>
  );
};

const styles = StyleSheet.create({
  prices: {flexShrink: 1},
  price: {minWidth: 64, alignItems: 'flex-end'},
});
