import NetInfo from '@react-native-community/netinfo';
import {noop} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {nudged} from '../store/connectionSlice';
import {useAppDispatch, useAppSelector, useOnline} from '../store/hooks';
import {membershipsLoaded} from '../store/sessionSlice';
import {http} from './http';
import {openLiveSocket} from './liveSocket';
import {useMembershipsQuery} from './venues';

const PROBE_EVERY_MS = 2000;

// Its own check asks an outside host, and only our API's answer matters.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  shouldFetchWiFiSSID: false,
});

/** The interceptors record whether it was answered. */
const probe = (signal?: AbortSignal) =>
  http.get('/health', {signal}).catch(noop);

/** Keeps the app current: nudges, the member's access, and the way back online. */
export const LiveConnection = () => {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const {serverUrl, token, venueId} = useAppSelector(state => state.session);
  const socket = useRef<ReturnType<typeof openLiveSocket>>(null);

  const {currentData: memberships} = useMembershipsQuery(undefined, {
    skip: !token,
  });
  useEffect(() => {
    if (memberships) dispatch(membershipsLoaded(memberships));
  }, [dispatch, memberships]);

  useEffect(() => {
    if (!serverUrl || !token || !venueId) return;
    socket.current = openLiveSocket({
      serverUrl,
      token,
      venueId,
      onNudge: () => dispatch(nudged()),
      onDrop: probe,
    });
    return () => {
      socket.current?.close();
      socket.current = null;
    };
  }, [dispatch, serverUrl, token, venueId]);

  const catchUp = useEffectEvent(() => {
    dispatch(nudged());
    socket.current?.reconnect();
  });

  useEffect(() => {
    let lastNetwork: string | undefined;
    const stopWatchingNetwork = NetInfo.addEventListener(
      ({type, isConnected}) => {
        const network = `${type} ${isConnected}`;
        if (lastNetwork && network !== lastNetwork) catchUp();
        lastNetwork = network;
      },
    );
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') catchUp();
    });
    return () => {
      stopWatchingNetwork();
      foreground.remove();
    };
  }, []);

  const wasOnline = useRef(online);
  useEffect(() => {
    if (online && !wasOnline.current) catchUp();
    wasOnline.current = online;
  }, [online]);

  useEffect(() => {
    if (online || !serverUrl) return;
    // Probes that still hang must not time out after the API has come back.
    const outage = new AbortController();
    const timer = setInterval(() => probe(outage.signal), PROBE_EVERY_MS);
    return () => {
      clearInterval(timer);
      outage.abort();
    };
  }, [online, serverUrl]);

  return null;
};
