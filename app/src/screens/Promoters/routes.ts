import type {NightRange} from '@ropeline/core/contract/reports';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Wallet from 'lucide-react-native/icons/wallet';
import type {AreaScreens} from '../../navigation/declarations';
import {PromoterScreen} from './PromoterScreen';
import {PromotersScreen} from './PromotersScreen';

export type PromotersParams = {
  Promoters: NightRange | undefined;
  Promoter: {id: string} & Partial<NightRange>;
  OwnEarnings: undefined;
};

export const promotersScreens: AreaScreens<PromotersParams> = {
  Promoters: {
    component: PromotersScreen,
    path: 'promoters',
    title: 'promoters.title',
    permission: 'promoters.manage',
    listed: {in: 'people', icon: Megaphone, order: 20, hint: 'promoters.hint'},
  },
  Promoter: {
    component: PromoterScreen,
    path: 'promoters/:id',
    title: 'common.roles.promoter',
    permission: 'promoters.manage',
  },
  OwnEarnings: {
    component: PromoterScreen,
    path: 'earnings',
    title: 'promoters.ownTitle',
    permission: 'promoters.own',
    listed: {in: 'insight', icon: Wallet, order: 10, hint: 'promoters.ownHint'},
  },
};
