import type {CoverSchedule} from '@ropeline/core/contract/pricing';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {Text} from '../../components/Text';
import {usePalette} from '../../constants/palette';
import {useFormat} from '../../store/useFormat';
import {CardButton} from './CardButton';
import {CoverPrices} from './CoverPrices';
import {coverHours, coverNights} from './pricingWords';

type Props = {cover: CoverSchedule; inForce: boolean; onPress: () => void};

export const CoverCard = ({cover, inForce, onPress}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {secondary} = usePalette();
  return (
    <CardButton onPress={onPress}>
      <Inline spread wrap>
        <View style={styles.when}>
          <Text variant="strong">{coverNights(cover, format)}</Text>
          <Text variant="small" tone="secondary" figures>
            {coverHours(cover)}
          </Text>
        </View>
        <CoverPrices cover={cover} />
      </Inline>
      <Inline spread>
        <Inline gap={8}>
          <Chip
            tone={cover.appliesTo === 'both' ? 'neutral' : 'blue'}
            label={t(`covers.audiences.${cover.appliesTo}`)}
          />
          {inForce && (
            <Chip tone="green" icon={Check} label={t('covers.inForce')} />
          )}
        </Inline>
        <ChevronRight size={20} color={secondary} />
      </Inline>
    </CardButton>
  );
};

const styles = StyleSheet.create({
  when: {flex: 1, minWidth: 120},
});
