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

/** A screen is preloaded for one record at a time, or every booking that was read would leave one. */
const withoutPreloaded = (state, { name }) => ({
  ...state,
  preloadedRoutes: state.preloadedRoutes.filter((route) => route.name !== name),
});

/** The stack's router, with those two guards. */
export const routerOf = (screens) => (stack) => ({
  getStateForAction(state, action, options) {
    const payload =
      action.type === 'RESET' ? restored(screens, state, action.payload) : action.payload;
    const before = action.type === 'PRELOAD' ? withoutPreloaded(state, payload) : state;
    return stack.getStateForAction(before, { ...action, payload }, options);
  },
});
