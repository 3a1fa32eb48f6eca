import { useNavigation } from '@react-navigation/native';
import { message } from '@seberang/domain/rule';
import { useEffect } from 'react';
import { REFRESH_MS } from '../config/timing';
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

/**
 * A query as screens see it, refreshed whenever its screen comes to the front. With no `data`, it
 * is loading unless it has a `failure`, a message. `staleSince` dates a copy that is not current.
 */
export function useResource(query, data = query.data) {
  const navigation = useNavigation();
  const { refetch } = query;
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  const offline = useOffline();
  const failure = query.isPaused ? message('unreachable') : query.error?.reason;
  return {
    data,
    failure,
    // Not read while fresh, since that would render the screen again at every refresh.
    staleSince: data && (offline || failure) ? query.dataUpdatedAt : undefined,
    refresh: async () => (offline ? probe() : refetch()),
  };
}
