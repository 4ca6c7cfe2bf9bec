import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {AreaScreens} from '../../navigation/declarations';
import {SaleScreen} from './SaleScreen';
import {SalesScreen} from './SalesScreen';

export type SalesParams = {
  Sales: {night?: string} | undefined;
  Sale: {id: string};
};

export const salesScreens: AreaScreens<SalesParams> = {
  Sales: {
    component: SalesScreen,
    path: 'sales',
    title: 'sales.title',
    permission: 'sales.read',
    listed: {in: 'night', icon: ReceiptText, order: 10, hint: 'sales.hint'},
  },
  Sale: {
    component: SaleScreen,
    path: 'sales/:id',
    title: 'sales.detailTitle',
    permission: 'sales.read',
  },
};
