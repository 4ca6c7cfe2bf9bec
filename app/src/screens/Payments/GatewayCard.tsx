import type {PaymentOptions} from '@ropeline/core/contract/payments';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Nfc from 'lucide-react-native/icons/nfc';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useDisconnectGatewayMutation,
  useRefreshReadersMutation,
} from '../../api/payments';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {MenuRow} from '../../components/MenuRow';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {joinDetails} from '../../utils/format';
import {ConfirmChangeSheet} from './ConfirmChangeSheet';
import {GatewaySheet} from './GatewaySheet';

type Props = Pick<PaymentOptions, 'gateway' | 'gatewayAvailable'>;

export const GatewayCard = ({gateway, gatewayAvailable}: Props) => {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState<'connect' | 'disconnect' | null>(null);
  const close = () => setSheet(null);
  const [disconnect] = useDisconnectGatewayMutation();
  const [refreshReaders] = useRefreshReadersMutation();
  const refresh = useAction(async () => {
    await refreshReaders().unwrap();
    toast.success(t('payments.gateway.refreshed'));
  });

  return (
    <Card
      title={t('payments.gateway.title')}
      action={
        gateway ? (
          <Chip tone="green" label={t('payments.gateway.connected')} />
        ) : (
          <Chip label={t('payments.gateway.notConnected')} />
        )
      }>
      <Text variant="small" tone="secondary">
        {t('payments.gateway.about')}
      </Text>
      {!gatewayAvailable && (
        <Notice message={t('payments.gateway.unavailable')} />
      )}
      {gatewayAvailable && !gateway && (
        <Button
          label={t('payments.gateway.connect')}
          onPress={() => setSheet('connect')}
        />
      )}
      {gateway && (
        <View>
          <MenuRow
            icon={Landmark}
            label={gateway.name}
            detail={gateway.accountId}
          />
          <MenuRow
            icon={Nfc}
            label={t('payments.gateway.readers', {
              count: gateway.readers.length,
            })}
            detail={
              joinDetails(...gateway.readers.map(({label}) => label)) ||
              t('payments.gateway.addReaders')
            }
            trailing={
              <IconButton
                icon={RefreshCw}
                label={t('payments.gateway.refresh')}
                disabled={refresh.busy}
                onPress={refresh.run}
              />
            }
          />
          <MenuRow
            icon={KeyRound}
            label={t('payments.gateway.change')}
            onPress={() => setSheet('connect')}
          />
          <MenuRow
            icon={Unplug}
            label={t('payments.disconnect.action')}
            onPress={() => setSheet('disconnect')}
          />
        </View>
      )}
      {sheet === 'connect' && (
        <GatewaySheet accountId={gateway?.accountId} onClose={close} />
      )}
      {sheet === 'disconnect' && (
        <ConfirmChangeSheet
          change="disconnect"
          onConfirm={password => disconnect({body: {password}}).unwrap()}
          onClose={close}
        />
      )}
    </Card>
  );
};
