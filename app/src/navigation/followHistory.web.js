import { StackActions } from '@react-navigation/native';

const historyDepth = () => window.history.state?.depth ?? 0;

/**
 * Keeps one history entry per open screen, so that the browser's Back closes a screen and not the
 * app. Screens have no addresses, so Forward reopens nothing. Returns a stop function.
 */
export function followHistory(navigation) {
  const stackDepth = () => navigation.getRootState()?.index ?? 0;

  function matchStack() {
    const surplus = historyDepth() - stackDepth();
    if (surplus > 0) window.history.go(-surplus);
    while (historyDepth() < stackDepth())
      window.history.pushState({ depth: historyDepth() + 1 }, '');
  }

  function onHistoryMoved() {
    const closed = stackDepth() - historyDepth();
    if (closed > 0) navigation.dispatch(StackActions.pop(closed));
    else matchStack();
  }

  matchStack();
  const stop = navigation.addListener('state', matchStack);
  window.addEventListener('popstate', onHistoryMoved);
  return () => {
    stop();
    window.removeEventListener('popstate', onHistoryMoved);
  };
}
