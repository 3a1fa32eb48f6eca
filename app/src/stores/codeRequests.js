import { useSyncExternalStore } from 'react';
import { savedStore } from './savedStore';

const CODE_INTERVAL_S = 60;

/**
 * When this device last asked for a code, for each purpose. The server sends one a minute, and cannot
 * say that it held one back without showing who has an account.
 */
const useCodeRequests = savedStore('codeRequests', { reset: 0, mail_updates: 0 });

export const rememberCodeRequest = (purpose) => useCodeRequests.setState({ [purpose]: Date.now() });

function secondsLeft(askedAt) {
  const passed = Math.floor((Date.now() - askedAt) / 1000);
  // A clock that was put back must not lengthen the wait.
  return passed >= 0 && passed < CODE_INTERVAL_S ? CODE_INTERVAL_S - passed : 0;
}

function everySecond(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The seconds until another code can go, counting down to 0. */
export function useCodeWait(purpose) {
  const askedAt = useCodeRequests((requests) => requests[purpose]);
  return useSyncExternalStore(everySecond, () => secondsLeft(askedAt));
}
