import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiAddress } from '../config/address';
import { PROBE_MS } from '../config/timing';
import { setNoNetwork, setOffline, useConnection } from '../stores/connection';
import { call } from './client';
import { sendDeferred, watchDeferred } from './deferred';

/** While offline, asks whether the server is back. Any answer ends the offline state. */
export function probe() {
  if (useConnection.getState().offline) call('get', '/health', { token: null }).catch(() => {});
}

/** Keeps the offline state true to life and tells the query cache of it. Returns a stop function. */
export function watchConnectivity() {
  // NetInfo's own check would ask a Google address, and it goes stale; our probe replaces it.
  NetInfo.configure({
    reachabilityUrl: `${apiAddress()}/health`,
    reachabilityShouldRun: () => false,
  });
  onlineManager.setEventListener((setOnline) =>
    useConnection.subscribe(({ offline }) => setOnline(!offline)),
  );
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    setNoNetwork(isConnected === false);
    if (isConnected === false) setOffline(true);
    else probe();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    probe();
    sendDeferred();
  });
  const timer = setInterval(probe, PROBE_MS);
  const stopDeferred = watchDeferred();

  return () => {
    stopNetInfo();
    stopDeferred();
    appState.remove();
    clearInterval(timer);
  };
}
