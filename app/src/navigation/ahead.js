// The screen that usually comes next is rendered out of sight, so that a tap only has to show it.
import { CommonActions, NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';

/** Long enough for the screen in front to be painted and to start its requests. */
const PAUSE_MS = 150;

/**
 * Preloads the `ahead` of whichever screen is in front, one screen a pause. `likely` has the params
 * of those that take any, or null while none is likely. Returns a stop function.
 */
export function renderAhead(navigation, screens, likely) {
  let timer;
  function preload() {
    const { key, preloadedRoutes } = navigation.getRootState();
    const { name, params } = navigation.getCurrentRoute();
    const { ahead = [], needs = () => true } = screens[name] ?? {};
    const isReady = (one) =>
      preloadedRoutes.some((route) => route.name === one && route.params?.id === likely[one]?.id);
    const next = needs(params) && ahead.find((one) => likely[one] !== null && !isReady(one));
    if (!next) return;
    navigation.dispatch({
      ...CommonActions.preload(next, likely[next]),
      target: key,
      keeping: ahead.filter(isReady),
    });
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

/** A `navigation` that stays the same object, and passes all on to the one last given to `follow`. */
function steadyNavigation(first) {
  let current = first;
  const subscriptions = new Set();
  const forward = (name) => [name, (...args) => current[name](...args)];
  return {
    navigation: {
      ...Object.fromEntries(Object.keys(first).map(forward)),
      addListener(...args) {
        const subscription = { args, stop: current.addListener(...args) };
        subscriptions.add(subscription);
        return () => subscriptions.delete(subscription) && subscription.stop();
      },
    },
    follow(next) {
      current = next;
      for (const subscription of subscriptions) {
        subscription.stop();
        subscription.stop = next.addListener(...subscription.args);
      }
    },
  };
}

/**
 * A preloaded screen gets a new `navigation` and `route` as it is opened, and would render all over
 * again. This gives it ones that stay the same.
 */
export const steadied = (Component) =>
  function Steadied({ navigation: given, route: { key, name, params } }) {
    const [{ navigation, follow }] = useState(() => steadyNavigation(given));
    useLayoutEffect(() => follow(given), [follow, given]);
    return useMemo(() => {
      const route = { key, name, params };
      return (
        <NavigationRouteContext value={route}>
          <NavigationContext value={navigation}>
            <Component navigation={navigation} route={route} />
          </NavigationContext>
        </NavigationRouteContext>
      );
    }, [navigation, key, name, params]);
  };
