import {isRefundable} from '@ropeline/core/soldTickets';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useCan} from '../../store/hooks';
import {RefundSheet, type RefundSheetProps} from './RefundSheet';

type Props = Omit<RefundSheetProps, 'onClose'>;

/** Fills its share of a row. It shows only to those who may refund this Sale. */
export const RefundButton = (props: Props) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  if (!useCan('refunds.issue') || !isRefundable(props.sale)) return null;

  return (
    <>
      <Button
        icon={Undo}
        variant="danger"
        label={t('sales.refund.action')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {open && <RefundSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({button: {flex: 1}});
