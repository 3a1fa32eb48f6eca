// What staff do with sailings.
import { useQuery } from '@tanstack/react-query';
import { SEARCH_PAUSE_MS } from '../config/timing';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { bookingKeys } from './bookingCache';
import { call } from './client';
import { useLive, useResource } from './resource';
import { sailingKeys } from './sailings';
import { useWrite } from './useWrite';

const pathOf = (id) => `/sailings/${encodeURIComponent(id)}`;

export const fetchManifest = (id) => call('get', `${pathOf(id)}/manifest`, { type: 'text/csv' });

/** The sailings that are planned, at sea or lately arrived. */
export const useDeskSailings = () =>
  useResource(
    useQuery({
      queryKey: sailingKeys.deskList,
      queryFn: async () =>
        (await call('get', '/sailings', { params: { arrived: 'recent' } })).sailings,
      ...useLive(),
    }),
  );

/** `{ sailing, yard, aboard, due }`. No copy outlives its screen, so a list opens on today's yard. */
export const useSailingVehicles = (id) =>
  useResource(
    useQuery({
      queryKey: sailingKeys.vehicles(id),
      queryFn: () => call('get', `${pathOf(id)}/vehicles`),
      gcTime: 0,
      ...useLive(),
    }),
  );

/** How many `customers` an add, a change or a removal would tell. With no `proposal`, asks nothing. */
export function useReach(proposal) {
  const wanted = JSON.stringify(proposal);
  const asked = useDebouncedValue(wanted, SEARCH_PAUSE_MS);
  const { data, error, isPaused } = useQuery({
    queryKey: sailingKeys.reach(wanted),
    queryFn: () => call('post', '/sailings/reach', { body: proposal }),
    enabled: Boolean(wanted) && asked === wanted,
    gcTime: 0,
    retry: false,
    ...useLive(),
  });
  const failed = !data && Boolean(error || isPaused);
  return {
    customers: data?.customers,
    counting: Boolean(wanted) && !data && !failed,
    failed,
    /** Why the server would not make this change at all. */
    refusal: error?.kind === 'refused' ? error.reason : undefined,
  };
}

/** After a write, however it ended, the sailings and the bookings on them are read again. */
function reload(cache) {
  cache.invalidateQueries({ queryKey: sailingKeys.all });
  // The queue reloads when it comes to the front.
  cache.invalidateQueries({ queryKey: bookingKeys.all, refetchType: 'none' });
}

const byDeparture = (one, other) =>
  one.departs_on.localeCompare(other.departs_on) || one.id.localeCompare(other.id);

/** Shows `sailing` in the desk's list at once. With none, the one with this `id` is taken out. */
function storeSailing(cache, id, sailing) {
  cache.setQueryData(sailingKeys.deskList, (sailings) =>
    sailings
      ?.filter((other) => other.id !== id)
      .concat(sailing ?? [])
      .sort(byDeparture),
  );
  reload(cache);
}

function storeOnItsScreen(cache, sailing) {
  cache.setQueryData(sailingKeys.vehicles(sailing.id), (shown) => shown && { ...shown, sailing });
}

/** A refusal may bring the sailing as a colleague left it. */
function storeFailure(cache, { body }) {
  if (body?.sailing) storeOnItsScreen(cache, body.sailing);
  reload(cache);
}

export const useAddSailing = () =>
  useWrite({
    request: (body) => call('post', '/sailings', { body }),
    store: (cache, answer) => storeSailing(cache, answer?.sailing.id, answer?.sailing),
    subject: ({ vessel }, text) => text.sailings.subject(vessel),
  });

export const useChangeSailing = ({ id, vessel }) =>
  useWrite({
    request: (body) => call('patch', pathOf(id), { body }),
    store(cache, answer) {
      if (answer) storeOnItsScreen(cache, answer.sailing);
      storeSailing(cache, id, answer?.sailing);
    },
    storeFailure,
    subject: (_, text) => text.sailings.subject(vessel),
  });

export const useRemoveSailing = ({ id, vessel }) =>
  useWrite({
    request: (body) => call('delete', pathOf(id), { body }),
    store: (cache) => storeSailing(cache, id),
    storeFailure,
    subject: (_, text) => text.sailings.removeSubject(vessel),
  });

const afterMove = ({ yard, aboard }, moved, status) => ({
  yard: yard.filter(({ id }) => !moved.has(id)),
  aboard: [...aboard, ...yard.filter(({ id }) => moved.has(id))].map((vehicle) =>
    moved.has(vehicle.id) ? { ...vehicle, status } : vehicle,
  ),
});

/** Takes the call's body and its `action`: 'depart', 'add' or 'arrive'. */
export const useMoveVehicles = ({ id, vessel }) =>
  useWrite({
    request: ({ action, ...body }) =>
      call('post', `${pathOf(id)}/${action === 'arrive' ? 'arrive' : 'depart'}`, { body }),
    store(cache, { sailing, moved }, { action }) {
      const status = action === 'arrive' ? 'arrived' : 'dispatched';
      cache.setQueryData(
        sailingKeys.vehicles(id),
        (shown) => shown && { ...shown, sailing, ...afterMove(shown, new Set(moved), status) },
      );
      storeSailing(cache, id, sailing);
    },
    storeFailure,
    subject: ({ action }, text) => text.sailingVehicles.actions[action].subject(vessel),
  });
