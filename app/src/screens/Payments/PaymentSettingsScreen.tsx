import type {PaymentOptions} from '@ropeline/core/contract/payments';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {usePaymentOptionsQuery} from '../../api/payments';
import {Chip} from '../../components/Chip';
import {MenuRow} from '../../components/MenuRow';
import {QueryView} from '../../components/QueryView';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {GatewayCard} from './GatewayCard';
import {TerminalCard} from './TerminalCard';

const waysToPay = ({gateway, ownTerminal}: PaymentOptions) =>
  [
    {way: 'cash', icon: Banknote, isOn: true},
    {
      way: 'door',
      icon: CreditCard,
      isOn: ownTerminal || Boolean(gateway?.readers.length),
    },
    {way: 'online', icon: Ticket, isOn: gateway !== null},
  ] as const;

export const PaymentSettingsScreen = () => {
  const {t} = useTranslation();
  const query = usePaymentOptionsQuery();
  return (
    <Screen title={t('payments.title')}>
      <QueryView query={query}>
        {options => (
          <>
            <RowGroup>
              {waysToPay(options).map(({way, icon, isOn}) => (
                <MenuRow
                  key={way}
                  icon={icon}
                  label={t(`payments.ways.${way}.label`)}
                  detail={t(`payments.ways.${way}.detail`)}
                  trailing={
                    <Chip
                      tone={isOn ? 'green' : 'neutral'}
                      label={t(isOn ? 'payments.on' : 'payments.off')}
                    />
                  }
                />
              ))}
            </RowGroup>
            <GatewayCard
              gateway={options.gateway}
              gatewayAvailable={options.gatewayAvailable}
            />
            <TerminalCard isOn={options.ownTerminal} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
