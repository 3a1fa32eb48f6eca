import { useIsFocused } from '@react-navigation/native';
import { text } from '../config/text';
import { REFRESH_MS } from '../config/timing';
import { useConnection } from '../stores/connection';
import { probe } from './connectivity';

/** Query options for what a screen shows: refreshed on focus and then steadily, while in front. */
export function useLive() {
  return { subscribed: useIsFocused(), refetchInterval: REFRESH_MS };
}

/**
 * A query as screens see it. With no `data`, it is loading unless it has a `failure`, a message.
 * With `data`, a `failure` means that the copy is stale.
 */
export const asResource = (query, data = query.data) => ({
  data,
  failure: query.isPaused ? text.failure.unreachable : query.error?.message,
  updatedAt: query.dataUpdatedAt,
  refresh: async () => (useConnection.getState().offline ? probe() : query.refetch()),
});
