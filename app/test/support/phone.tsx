import {
  act,
  fireEvent,
  render,
  screen,
  configure,
  waitFor,
} from '@testing-library/react-native';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {AppRegistry} from 'react-native';
import {Loading} from '../../src/components/Loading';
import {QueryFallback} from '../../src/components/QueryFallback';
import {TAB_NAMES} from '../../src/navigation/declarations';

// Only a failing test waits this long.
configure({asyncUtilTimeout: 20_000});

// A real server and real timers answer when they will, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** The real server on PostgreSQL, with what serverProcess.mts puts in it. */
export const startServer = async () => {
  const child = fork(path.join(__dirname, 'serverProcess.mts'), {
    execArgv: ['--import=tsx'],
  });
  const exited = once(child, 'exit');
  const [facts] = await Promise.race([once(child, 'message'), exited]);
  if (!facts?.url) throw new Error('The test server did not start.');
  return {
    ...facts,
    stop: () => {
      child.disconnect();
      return exited;
    },
  };
};

const registering = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[registeredName, provideRoot]] = registering.mock.calls;

export {registeredName};

/** Renders what the phone entry registered, as the native side does at launch. */
export const launchApp = () => {
  const Root = provideRoot();
  return render(<Root />);
};

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

export const signIn = async ({url, emails, password, venueName}, role) => {
  await type('Server address', url);
  await press('Connect');
  await type('E-mail', emails[role]);
  await type('Password', password);
  await press('Sign in');
  await press(new RegExp(venueName));
};

/** Opens a screen alone, and waits for its data. */
export const openScreen = async (name, params) => {
  const route = TAB_NAMES.includes(name)
    ? {name: 'Tabs', params: {screen: name, params}}
    : {name, params};
  const [{props}] = screen.UNSAFE_root.findAll(
    node => node.props.navigation?.reset,
    {deep: false},
  );
  await act(async () => props.navigation.reset({routes: [route]}));
  await waitFor(() =>
    expect(
      [Loading, QueryFallback].flatMap(part =>
        screen.UNSAFE_queryAllByType(part),
      ).length,
    ).toBe(0),
  );
};
