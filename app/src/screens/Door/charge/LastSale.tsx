import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {themedStyles, usePalette} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {useFormat} from '../../../store/useFormat';
import {usePrintSale} from '../../Sales/usePrintSale';
import {useHub} from '../hub/useHub';

type Props = {style?: StyleProp<ViewStyle>};

/** Offers the receipt for a while, without standing in the next guest's way. */
export const LastSale = ({style}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tones} = usePalette();
  const format = useFormat();
  const {lastSale} = useHub();
  const {printSale, printing} = usePrintSale();
  const [printedId, setPrintedId] = useState<string>();
  if (!lastSale) return null;

  const print = async () => {
    const reprint = printedId === lastSale.id;
    if (await printSale(lastSale, {reprint})) setPrintedId(lastSale.id);
  };

  return (
    <Inline gap={8} style={[styles.bar, style]}>
      <CircleCheck size={22} color={tones.green.text} />
      <Text
        role="status"
        aria-live="polite"
        variant="strong"
        tone="green"
        figures
        style={styles.words}>
        {t(`door.charge.paid.${lastSale.method}`, {
          amount: format.money(lastSale.amountCents),
        })}
      </Text>
      <Button
        variant="outlined"
        icon={Printer}
        label={t('common.print')}
        busy={printing}
        onPress={print}
      />
    </Inline>
  );
};

const useStyles = themedStyles(palette => ({
  bar: {
    paddingLeft: 12,
    borderRadius: radius.button,
    backgroundColor: palette.tones.green.fill,
  },
  words: {flex: 1},
}));
