import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {useCardObstacle} from '../../Payments/useCardObstacle';
import {useIsOffline} from '../queue/useIsOffline';

type Props = {
  isFree: boolean;
  busy: boolean;
  disabled: boolean;
  onCash: () => void;
  onCard: () => void;
};

export const PayButtons = ({isFree, busy, disabled, onCash, onCard}: Props) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const obstacle =
    useCardObstacle() ?? (isOffline ? t('payments.obstacle.offline') : null);
  const cash = {size: 'large', busy, disabled, onPress: onCash} as const;

  if (isFree) return <Button {...cash} label={t('door.charge.free')} />;
  return (
    <>
      {obstacle && (
        <Text variant="small" tone="secondary">
          {obstacle}
        </Text>
      )}
      <Inline gap={8}>
        <Button
          variant="outlined"
          size="large"
          icon={CreditCard}
          label={t('terms.methods.card')}
          disabled={disabled || busy || obstacle !== null}
          onPress={onCard}
          style={styles.half}
        />
        <Button
          {...cash}
          icon={Banknote}
          label={t('terms.methods.cash')}
          style={styles.half}
        />
      </Inline>
    </>
  );
};

const styles = StyleSheet.create({half: {flex: 1}});
