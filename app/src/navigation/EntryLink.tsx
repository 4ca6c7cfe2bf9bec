import {useLinkProps, type NavigationAction} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Touchable} from '../components/Touchable';
import type {Entry} from './entries';
import {openAction} from './useGo';

type Props = {
  entry: Entry;
  current: boolean;
  action?: NavigationAction;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A real link in a browser, so it can also open in a new window. */
export const EntryLink = ({
  entry,
  current,
  action = openAction(entry.name),
  ...props
}: Props) => {
  const link = useLinkProps({action, href: `/app/${entry.path}`});
  return (
    <Touchable
      {...link}
      {...props}
      aria-current={current && 'page'}
      accessibilityState={{selected: current}}
    />
  );
};
