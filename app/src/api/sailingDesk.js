// What staff do with sailings.
import { useQuery } from '@tanstack/react-query';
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

/** `{ sailing, yard, aboard }`. No copy outlives its screen, so a tick list opens on today's yard. */
export const useSailingVehicles = (id) =>
  useResource(
    useQuery({
      queryKey: sailingKeys.vehicles(id),
      queryFn: () => call('get', `${pathOf(id)}/vehicles`),
      gcTime: 0,
      ...useLive(),
    }),
  );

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
      cache.setQueryData(sailingKeys.vehicles(id), (shown) => shown && { ...shown, ...answer });
      storeSailing(cache, id, answer?.sailing);
    },
    storeFailure: reload,
    subject: (_, text) => text.sailings.subject(vessel),
  });

export const useRemoveSailing = ({ id, vessel }) =>
  useWrite({
    request: (body) => call('delete', pathOf(id), { body }),
    store: (cache) => storeSailing(cache, id),
    storeFailure: reload,
    subject: (_, text) => text.sailings.removeSubject(vessel),
  });

/** Takes `{ action, booking_ids, note }`, where `action` is 'depart', 'add' or 'arrive'. */
export const useMoveVehicles = ({ id, vessel }) =>
  useWrite({
    request: ({ action, ...body }) =>
      call('post', `${pathOf(id)}/${action === 'arrive' ? 'arrive' : 'depart'}`, { body }),
    store: (cache, { sailing }) => storeSailing(cache, id, sailing),
    storeFailure: reload,
    subject: ({ action }, text) => text.sailingVehicles.actions[action].subject(vessel),
  });
