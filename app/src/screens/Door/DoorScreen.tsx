import {useFocusEffect} from '@react-navigation/native';
import {useDevice} from '../../device/useDevice';
import type {RouteProps} from '../../navigation/screens';
import {useAppSelector} from '../../store/hooks';
import {useDoor} from '../../sync/useDoor';
import {DoorTabs} from './hub/DoorTabs';
import {Hub} from './hub/Hub';
import {NoCopy} from './hub/NoCopy';

export const DoorScreen = ({route}: RouteProps<'Door'>) => {
  const door = useDoor();
  // Not `useBook`, which would draw the whole hub again at every tap.
  const book = useAppSelector(() => door?.book());
  useFocusEffect(useDevice().feedback.keepAwake);

  if (!door || !book) return <NoCopy />;
  return (
    <Hub door={door} book={book}>
      <DoorTabs first={route.params?.tab} />
    </Hub>
  );
};
