import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import {TAB_NAMES, type NamedScreen} from './declarations';
import {memberScreens, signedOutScreens} from './screens';

const pathsOf = (screens: NamedScreen[]) =>
  Object.fromEntries(
    screens.map(({name, path, nested}) => [name, {path, screens: nested}]),
  );

const [tabs, stacked] = partition(memberScreens, ({name}) =>
  TAB_NAMES.includes(name),
);

const tabsAt = (name: string) => ({name: 'Tabs', state: {routes: [{name}]}});

/** Back from a link to `events/:id` leads to the screen listed at `events`. */
const routesBeneath = (screen: NamedScreen) => {
  const [section] = screen.path.split('/');
  const parent = memberScreens.find(
    ({path, listed}) => listed && path === section,
  );
  if (parent && TAB_NAMES.includes(parent.name)) return [tabsAt(parent.name)];
  return parent && parent !== screen
    ? [{name: 'Tabs'}, {name: parent.name}]
    : [{name: 'Tabs'}];
};

export const linking: LinkingOptions<{
  Tabs: NavigatorScreenParams<ParamListBase>;
}> = {
  prefixes: [],
  config: {
    path: 'app',
    screens: {
      ...pathsOf([...signedOutScreens, ...stacked]),
      Tabs: {screens: pathsOf(tabs)},
    },
  },
  getStateFromPath: (path, config) => {
    // The bare address opens the role's home.
    if (/^\/app\/?(\?|$)/.test(path)) return undefined;
    const state = getStateFromPath(path, config);
    const screen = stacked.find(({name}) => name === state?.routes[0]?.name);
    return state && screen
      ? {routes: [...routesBeneath(screen), ...state.routes]}
      : state;
  },
};
