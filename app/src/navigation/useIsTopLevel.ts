import {useRoute} from '@react-navigation/native';
import {useLayout} from '../utils/useLayout';
import {MORE_MENUS, TAB_NAMES} from './declarations';
import {useEntries} from './entries';

/** Whether the tab bar or the side rail leads to this screen, so that it needs no way back. */
export const useIsTopLevel = () => {
  const {name} = useRoute();
  const {rail} = useLayout();
  const entry = useEntries().find(each => each.name === name);
  if (!entry) return false;
  return (
    TAB_NAMES.includes(name) ||
    (rail && MORE_MENUS.some(menu => menu === entry.in))
  );
};
