// Clears a device of what it holds about other accounts, once they have been deleted.
import { MOST_ACCOUNT_IDS } from '@seberang/domain/account';
import { useQuery } from '@tanstack/react-query';
import { bookingKeys, dropBooking, knownBookings } from './bookingCache';
import { call } from './client';
import { forgetDeletedUser, pastUserIds } from './session';

const CHECK_MS = 120_000;

async function fetchRemoved(ids) {
  const removed = [];
  for (let at = 0; at < ids.length; at += MOST_ACCOUNT_IDS) {
    const body = { ids: ids.slice(at, at + MOST_ACCOUNT_IDS) };
    removed.push(...(await call('post', '/accounts/removed', { body })).removed);
  }
  return removed;
}

const bookingsIn = (cache) => [...knownBookings(cache).values()].map(({ booking }) => booking);

async function clearRemoved(cache, role) {
  const customerIds = role === 'staff' ? bookingsIn(cache).map(({ user_id }) => user_id) : [];
  const removed = await fetchRemoved([...new Set([...pastUserIds(), ...customerIds])]);
  removed.forEach(forgetDeletedUser);
  for (const { id } of bookingsIn(cache).filter(({ user_id }) => removed.includes(user_id))) {
    dropBooking(cache, id);
    // If it is open, its screen then says that it was not found.
    cache.invalidateQueries({ queryKey: bookingKeys.detail(id) });
  }
  return null;
}

/** Asks at the start, on reconnect, on return to the app and steadily, if there is anyone to ask about. */
export function useRemovedAccounts(role) {
  useQuery({
    queryKey: ['removed-accounts'],
    queryFn: ({ client }) => clearRemoved(client, role),
    refetchInterval: CHECK_MS,
    notifyOnChangeProps: [],
  });
}
