import UserCog from 'lucide-react-native/icons/user-cog';
import type {AreaScreens} from '../../navigation/declarations';
import {StaffScreen} from './StaffScreen';

export type StaffParams = {Staff: {invite: 'promoter'} | undefined};

export const staffScreens: AreaScreens<StaffParams> = {
  Staff: {
    component: StaffScreen,
    path: 'settings/staff',
    title: 'staff.title',
    permission: 'staff.manage',
    listed: {in: 'venueSettings', icon: UserCog, order: 20, hint: 'staff.hint'},
  },
};
