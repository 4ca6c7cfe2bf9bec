import Contact from 'lucide-react-native/icons/contact';
import type {AreaScreens} from '../../navigation/declarations';
import {CustomerScreen} from './CustomerScreen';
import {CustomersScreen} from './CustomersScreen';

export type CustomersParams = {Customers: undefined; Customer: {id: string}};

export const customersScreens: AreaScreens<CustomersParams> = {
  Customers: {
    component: CustomersScreen,
    path: 'customers',
    title: 'customers.title',
    permission: 'customers.manage',
    listed: {in: 'people', icon: Contact, order: 10, hint: 'customers.hint'},
  },
  Customer: {
    component: CustomerScreen,
    path: 'customers/:id',
    title: 'customers.profile.title',
    permission: 'customers.manage',
  },
};
