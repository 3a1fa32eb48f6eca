import { create } from 'zustand';

/** Offline means that there is no network, or that the server did not answer. */
export const useConnection = create(() => ({ offline: false }));

export const useOffline = () => useConnection((connection) => connection.offline);

export function setOffline(offline) {
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}

export const whenOnline = () =>
  new Promise((resolve) => {
    if (!useConnection.getState().offline) return resolve();
    const stop = useConnection.subscribe(({ offline }) => offline || resolve(stop()));
    return undefined;
  });
