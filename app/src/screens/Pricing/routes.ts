import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {AreaScreens} from '../../navigation/declarations';
import {CoversScreen} from './CoversScreen';
import {PromotionsScreen} from './PromotionsScreen';

export type PricingParams = {Covers: undefined; Promotions: undefined};

export const pricingScreens: AreaScreens<PricingParams> = {
  Covers: {
    component: CoversScreen,
    path: 'settings/covers',
    title: 'covers.title',
    permission: 'setup.manage',
    listed: {
      in: 'doorSettings',
      icon: CalendarClock,
      order: 10,
      hint: 'covers.hint',
    },
  },
  Promotions: {
    component: PromotionsScreen,
    path: 'settings/promotions',
    title: 'promotions.title',
    permission: 'setup.manage',
    listed: {
      in: 'doorSettings',
      icon: BadgePercent,
      order: 20,
      hint: 'promotions.hint',
    },
  },
};
