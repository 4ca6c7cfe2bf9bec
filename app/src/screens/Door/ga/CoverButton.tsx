import {coverInForce} from '@ropeline/core/door/offers';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {themedStyles} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {useFormat} from '../../../store/useFormat';
import {useLiveBook} from '../hub/useHub';

type Props = {now: number; onPress: () => void};

export const CoverButton = ({now, onPress}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const cover = coverInForce(useLiveBook(), 'ga', now);
  const tone = cover ? 'onAccent' : 'primary';

  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, cover && styles.priced]}>
      <Text variant="heading" tone={tone}>
        {t('door.charge.cover')}
      </Text>
      <Text variant="label" tone={tone} figures centred>
        {cover
          ? t('door.ga.prices', {
              men: format.money(cover.priceMenCents),
              women: format.money(cover.priceWomenCents),
            })
          : t('covers.noCover')}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
    borderRadius: radius.card,
    backgroundColor: palette.fill,
  },
  priced: {backgroundColor: palette.accent},
}));
