import {useAppSelector} from '../../../store/hooks';

/** The door decides alone as soon as the server is slow, long before a timeout. */
export const useIsOffline = () =>
  useAppSelector(({door, connection}) => !door.answering || !connection.online);
