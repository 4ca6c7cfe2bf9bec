import type {Route, RouteInput} from '@ropeline/core/contract/route';
import {venueRoutes} from '@ropeline/core/contract/venues';
import {DownloadRefusal} from '../device/DownloadRefusal';
import {useDevice} from '../device/useDevice';
import {useAppStore} from '../store/hooks';
import {offlineFailure} from './failure';
import {callApi, http, refusalIn, requestFor, sessionHeaders} from './http';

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
    // A download cannot tell a hang, a captive portal or an ended session, and this can.
    await callApi(venueRoutes.list);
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
