import { useNavigation } from '@react-navigation/native';
import { message } from '@seberang/domain/rule';
import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { REFRESH_MS } from '../config/timing';
import { onServerClock } from '../stores/clock';
import { useOffline } from '../stores/connection';
import { probe } from './connectivity';

// Nothing here follows the focus by rendering, so a screen that is left costs the next one nothing.

/** Query options that refresh steadily, on reconnect and on return to the app, while in front. */
export function useLive() {
  const navigation = useNavigation();
  const inFront = () => navigation.isFocused();
  return {
    refetchInterval: () => inFront() && REFRESH_MS,
    refetchOnReconnect: inFront,
    refetchOnWindowFocus: inFront,
  };
}

/** Does `work` once the next frame has been drawn. Returns a function that cancels it. */
export function afterPaint(work) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Starting a request is slow enough to delay a screen, so its copy is painted first. */
function useRefreshOnFocus({ refetch, isEnabled }) {
  const navigation = useNavigation();
  const restoring = useIsRestoring();
  useEffect(() => {
    if (restoring || !isEnabled) return undefined;
    let cancel;
    function schedule() {
      cancel?.();
      cancel = afterPaint(() => refetch({ cancelRefetch: false }));
    }
    if (navigation.isFocused()) schedule();
    const stop = navigation.addListener('focus', schedule);
    return () => {
      stop();
      cancel?.();
    };
  }, [navigation, refetch, restoring, isEnabled]);
}

/**
 * A query as screens see it, refreshed whenever its screen comes to the front. With no `data`, it
 * is loading unless it has a `failure`, a message. `staleSince` dates a copy that is not current;
 * `loadedAt()` gives that date where `data` came from another query.
 */
export function useResource(query, data = query.data, loadedAt = () => query.dataUpdatedAt) {
  'use no memo'; // Compiled, it would keep a `staleSince` that the clock or the cache has outdated.
  useRefreshOnFocus(query);
  const offline = useOffline();
  const failure = query.isPaused ? message('unreachable') : query.error?.reason;
  // Not read while fresh, since that would render the screen again at every refresh.
  const staleSince = data && (offline || failure) ? onServerClock(loadedAt()) : undefined;
  const { refetch } = query;
  return useMemo(
    () => ({ data, failure, staleSince, refresh: async () => (offline ? probe() : refetch()) }),
    [data, failure, staleSince, offline, refetch],
  );
}

/** A query that seldom changes. It is never polled, and the focus loads it only after its `staleTime`. */
export function useSlowResource(options) {
  const cache = useQueryClient();
  const query = useQuery(options);
  const refetch = () => cache.prefetchQuery(options);
  useRefreshOnFocus({ refetch, isEnabled: true });
  return { data: query.data };
}
