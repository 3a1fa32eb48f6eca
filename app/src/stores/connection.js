import { create } from 'zustand';

/** `offline` means that the server is out of reach. `noNetwork` means that the phone is the cause. */
export const useConnection = create(() => ({ offline: false, noNetwork: false }));

export const useOffline = () => useConnection((connection) => connection.offline);

export const useNoNetwork = () => useConnection((connection) => connection.noNetwork);

export function setNoNetwork(noNetwork) {
  if (noNetwork !== useConnection.getState().noNetwork) useConnection.setState({ noNetwork });
}

export function setOffline(offline) {
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}

export const whenOnline = () =>
  new Promise((resolve) => {
    if (!useConnection.getState().offline) return resolve();
    const stop = useConnection.subscribe(({ offline }) => offline || resolve(stop()));
    return undefined;
  });
