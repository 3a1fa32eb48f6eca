import { savedStore } from './savedStore';

/** The tokens of sessions that have ended here, until the server has been told. */
export const useLogouts = savedStore('logouts', { tokens: [] });

export const queuedLogouts = () => useLogouts.getState().tokens;

export const queueLogout = (token) => useLogouts.setState({ tokens: [...queuedLogouts(), token] });

export const unqueueLogout = (token) =>
  useLogouts.setState({ tokens: queuedLogouts().filter((queued) => queued !== token) });
