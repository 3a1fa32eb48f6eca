import { savedStore } from './savedStore';

/** The tokens of sessions that have ended here, until the server has been told. */
export const useLogouts = savedStore('logouts', { tokens: [] });

export const owedLogouts = () => useLogouts.getState().tokens;

export const oweLogout = (token) => useLogouts.setState({ tokens: [...owedLogouts(), token] });

export const settleLogout = (token) =>
  useLogouts.setState({ tokens: owedLogouts().filter((owed) => owed !== token) });
