// The screen that usually comes next is rendered out of sight, so that a tap only has to show it.

/** Long enough for the screen in front to be painted and to start its requests. */
const PAUSE_MS = 150;

/**
 * Preloads the `ahead` of whichever screen is in front, one screen a pause. `likely` has the params
 * of those that take any, or null while none is likely. Returns a stop function.
 */
export function renderAhead(navigation, screens, likely) {
  let timer;
  function preload() {
    const { preloadedRoutes } = navigation.getRootState();
    const { name, params } = navigation.getCurrentRoute();
    const { ahead = [], needs = () => true } = screens[name] ?? {};
    const isReady = (one) =>
      preloadedRoutes.some((route) => route.name === one && route.params?.id === likely[one]?.id);
    const next = needs(params) && ahead.find((one) => likely[one] !== null && !isReady(one));
    if (next) navigation.preload(next, likely[next]);
  }
  function schedule() {
    clearTimeout(timer);
    timer = setTimeout(preload, PAUSE_MS);
  }
  schedule();
  const stop = navigation.addListener('state', schedule);
  return () => {
    clearTimeout(timer);
    stop();
  };
}
