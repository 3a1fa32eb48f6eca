import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';

/** The server answers everything under here with the app, and keeps the rest for the API. */
const PREFIX = 'app/';

function addressParams({ path, query = [] }, params = {}) {
  const shown = (key) => query.includes(key) || path.split('/').includes(`:${key}`);
  const kept = Object.entries(params).filter(([key, value]) => shown(key) && value != null);
  return kept.length ? Object.fromEntries(kept) : undefined;
}

/** The routes before the first that lacks what it needs. */
export function usable(screens, routes) {
  const lacking = routes.findIndex(
    ({ name, params }) => screens[name]?.needs && !screens[name].needs(params),
  );
  return lacking < 0 ? routes : routes.slice(0, lacking);
}

/** A screen with all those beneath it, so that there is a way back. */
function stackOf(screens, screen, params) {
  const [first] = Object.values(screens);
  const route = { name: screen.name, params: addressParams(screen, params) };
  if (screen.tab) return [{ name: 'Tabs', state: { routes: [route] } }];
  if (screen === first) return [route];
  return [...stackOf(screens, screens[screen.over] ?? first, params), route];
}

/** The booking that a mail's link opened this page at, until its reader has signed in. */
let linked = globalThis.location?.pathname.match(/^\/app\/bookings\/[^/]+$/)?.[0];

/** A visitor who followed that link is asked to sign in, and then gets there. */
function pathToOpen({ SignIn }, path) {
  if (SignIn) return linked && path.startsWith(linked) ? PREFIX + SignIn.path : path;
  // A new account has no bookings.
  const opened = linked && !path.includes('sign-up') ? linked : path;
  linked = undefined;
  return opened;
}

/** React Navigation's `linking` for one role's screens. Any other address opens the first of them. */
export function linkingOf(screens) {
  const paths = Object.values(screens).map(({ name, path }) => [name, path && PREFIX + path]);
  const config = { screens: Object.fromEntries(paths) };
  return {
    enabled: Platform.OS === 'web',
    getStateFromPath(path) {
      const [{ name, params }] = getStateFromPath(pathToOpen(screens, path), config)?.routes ?? [
        {},
      ];
      const screen = screens[name] ?? Object.values(screens)[0];
      return { routes: usable(screens, stackOf(screens, screen, params)) };
    },
    getPathFromState(state) {
      const { name, params } = findFocusedRoute(state);
      if (!screens[name]) return '/';
      const route = { name, params: addressParams(screens[name], params) };
      return getPathFromState({ routes: [route] }, config);
    },
  };
}
