import type {Route, RouteInput} from '@ropeline/core/contract/route';
import {DownloadRefusal} from '../device/DownloadRefusal';
import {useDevice} from '../device/useDevice';
import {useAppStore} from '../store/hooks';
import {offlineFailure} from './failure';
import {http, refusalIn, requestFor, sessionHeaders} from './http';

/** Saves or shares the file that a route streams. */
export const useDownload = () => {
  const {files} = useDevice();
  const store = useAppStore();
  return async <R extends Route>(
    route: R,
    input: RouteInput<R>,
    name: string,
  ) => {
    const {session, connection} = store.getState();
    if (!connection.online) throw offlineFailure();
    await files
      .download({
        url: `${session.serverUrl}${http.getUri(requestFor(route, input))}`,
        headers: sessionHeaders(session),
        name,
      })
      .catch(error => {
        throw error instanceof DownloadRefusal ? refusalIn(error) : error;
      });
  };
};
