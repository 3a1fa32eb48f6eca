import { usable } from './addresses';

/**
 * The browser's history restores a whole stack, which may hold the steps of a draft now booked.
 * Such a stack reopens nothing.
 */
function restored(screens, state, { routes: asked, ...rest }) {
  const isOpen = (route, index) => index === 0 || state.routes.some(({ key }) => key === route.key);
  const routes = usable(screens, asked) === asked ? asked : asked.filter(isOpen);
  return { ...rest, routes, index: routes.length - 1, preloadedRoutes: [] };
}

/** The stack's router, which also drops the preloaded screens that a new one is not `keeping`. */
export const routerOf = (screens) => (stack) => ({
  getStateForAction(state, action, options) {
    const { type, payload, keeping } = action;
    const kept = () => state.preloadedRoutes.filter(({ name }) => keeping.includes(name));
    return stack.getStateForAction(
      type === 'PRELOAD' ? { ...state, preloadedRoutes: kept() } : state,
      type === 'RESET' ? { ...action, payload: restored(screens, state, payload) } : action,
      options,
    );
  },
});
