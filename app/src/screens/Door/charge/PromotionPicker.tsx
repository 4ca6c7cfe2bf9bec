import {usablePromotions} from '@ropeline/core/door/offers';
import {MINUTE_MS} from '@ropeline/core/nights';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {OptionSheet} from '../../../components/OptionSheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {themedStyles, usePalette} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {useNow} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';
import {promotionOffer} from '../../Pricing/pricingWords';
import {useLiveBook} from '../hub/useHub';

type Props = {
  value: string | null;
  onChange: (promotionId: string | null) => void;
  style?: StyleProp<ViewStyle>;
};

export const PromotionPicker = ({value, onChange, style}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const book = useLiveBook();
  const promotions = usablePromotions(book, useNow(MINUTE_MS));
  const [open, setOpen] = useState(false);
  const label = t('door.charge.promotion');
  const chosen = book.promotions.get(value)?.name;

  const none = {
    value: null,
    label: t('door.charge.noPromotion'),
    detail: promotions.length === 0 ? t('door.charge.noPromotionsHint') : '',
  };
  const options = promotions.map(({id, name, maxUses, uses, ...offer}) => ({
    value: id,
    label: name,
    detail: joinDetails(
      promotionOffer(offer, format),
      maxUses !== null &&
        t('door.charge.left', {left: format.count(maxUses - uses)}),
    ),
  }));

  return (
    <>
      <Touchable
        aria-label={t('common.labelled', {
          label,
          value: chosen ?? t('common.none'),
        })}
        onPress={() => setOpen(true)}
        style={[styles.picker, chosen !== undefined && styles.chosen, style]}>
        <BadgePercent
          size={20}
          color={chosen ? palette.accent : palette.text}
        />
        <Text
          variant="label"
          tone={chosen ? 'accent' : 'primary'}
          numberOfLines={2}
          style={styles.name}>
          {chosen ?? label}
        </Text>
      </Touchable>
      {open && (
        <OptionSheet
          title={label}
          options={[none, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(palette => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: palette.target,
    paddingHorizontal: 12,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chosen: {borderColor: palette.accent, backgroundColor: palette.tint},
  name: {flexShrink: 1},
}));
