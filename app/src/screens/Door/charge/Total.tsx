import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../store/useFormat';

type Props = {amountCents: number; discountCents: number};

export const Total = ({amountCents, discountCents}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const label = t('terms.fields.total');
  const value = format.money(amountCents);
  return (
    <Inline
      spread
      wrap
      role="group"
      aria-label={t('common.labelled', {label, value})}>
      <View>
        <Text variant="subheading">{label}</Text>
        {discountCents > 0 && (
          <Text variant="label" tone="green" figures>
            {t('door.charge.discount', {amount: format.money(discountCents)})}
          </Text>
        )}
      </View>
      <Text
        variant="display"
        figures
        allowFontScaling={false}
        style={styles.amount}>
        {value}
      </Text>
    </Inline>
  );
};

const styles = StyleSheet.create({amount: {fontSize: 40, lineHeight: 48}});
