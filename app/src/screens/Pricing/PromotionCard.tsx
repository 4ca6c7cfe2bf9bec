import type {Promotion} from '@ropeline/core/contract/pricing';
import {promotionStatus} from '@ropeline/core/promotions';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useRangeText} from '../../components/useRangeText';
import {usePalette} from '../../constants/palette';
import {useFormat} from '../../store/useFormat';
import {CardButton} from './CardButton';
import {promotionOffer} from './pricingWords';

type Props = {promotion: Promotion; tonight: string; onPress: () => void};

const TONES = {
  running: 'green',
  upcoming: 'blue',
  usedUp: 'amber',
  ended: 'neutral',
  retired: 'neutral',
} as const;

export const PromotionCard = ({promotion, tonight, onPress}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {secondary} = usePalette();
  const {name, validFrom, validTo, uses, maxUses} = promotion;
  const status = promotionStatus(promotion, tonight);
  const nights = useRangeText({from: validFrom, to: validTo});
  const used = maxUses
    ? t('promotions.usesOf', {
        count: maxUses,
        uses: format.count(uses),
        max: format.count(maxUses),
      })
    : t('promotions.uses', {count: uses, uses: format.count(uses)});

  return (
    <CardButton onPress={onPress}>
      <View>
        <Inline spread wrap gap={4}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Text variant="subheading" tone="accent" figures>
            {promotionOffer(promotion, format)}
          </Text>
        </Inline>
        <Text variant="small" tone="secondary">
          {nights}
        </Text>
      </View>
      {maxUses !== null && (
        <ProgressBar label={used} value={uses} max={maxUses} />
      )}
      <Inline gap={8}>
        <Chip tone={TONES[status]} label={t(`promotions.statuses.${status}`)} />
        <Text variant="label" figures style={styles.uses}>
          {used}
        </Text>
        <ChevronRight size={20} color={secondary} />
      </Inline>
    </CardButton>
  );
};

const styles = StyleSheet.create({
  name: {flex: 1, minWidth: 140},
  uses: {flex: 1, textAlign: 'right'},
});
