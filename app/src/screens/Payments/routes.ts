import CreditCard from 'lucide-react-native/icons/credit-card';
import type {AreaScreens} from '../../navigation/declarations';
import {PaymentSettingsScreen} from './PaymentSettingsScreen';

export type PaymentsParams = {PaymentSettings: undefined};

export const paymentsScreens: AreaScreens<PaymentsParams> = {
  PaymentSettings: {
    component: PaymentSettingsScreen,
    path: 'settings/payments',
    title: 'payments.title',
    permission: 'setup.manage',
    listed: {
      in: 'doorSettings',
      icon: CreditCard,
      order: 60,
      hint: 'payments.hint',
    },
  },
};
