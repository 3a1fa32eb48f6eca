// The screen that usually comes next is rendered out of sight, so that a tap only has to show it.

/** Long enough for the screen in front to be painted and to start its requests. */
const PAUSE_MS = 150;

/** The params to preload a tab with, which are those that it was left with, or null if it is ready. */
function tabParams({ routes, preloadedRouteKeys }, name) {
  const { key, params } = routes.find((route) => route.name === name);
  return preloadedRouteKeys.includes(key) ? null : params;
}

/** The same for a stacked screen, which shows the record with this `id` if its address has one. */
function stackedParams({ preloadedRoutes }, { name, path }, id) {
  const params = path.includes(':id') ? { id } : undefined;
  const isReady = (route) => route.name === name && route.params?.id === params?.id;
  return (params && !id) || preloadedRoutes.some(isReady) ? null : params;
}

/**
 * Preloads the `ahead` of whichever screen is in front, one screen a pause. They are about the record
 * that it shows, or else the one with `likelyId`. Returns a stop function.
 */
export function renderAhead(navigation, screens, likelyId) {
  let timer;
  function preload() {
    const stack = navigation.getRootState();
    const { name, params } = navigation.getCurrentRoute();
    const { ahead = [], needs = () => true } = screens[name] ?? {};
    const paramsOf = (one) =>
      screens[one].tab
        ? tabParams(stack.routes[0].state, one)
        : stackedParams(stack, screens[one], params?.id ?? likelyId);
    const next = needs(params) && ahead.find((one) => paramsOf(one) !== null);
    if (next) navigation.preload(next, paramsOf(next));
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
