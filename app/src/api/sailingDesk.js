// What staff do with sailings.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { bookingKeys } from './bookingCache';
import { call } from './client';
import { useLive, useResource } from './resource';
import { sailingKeys } from './sailings';
import { useWrite } from './useWrite';

const pathOf = (id) => `/sailings/${encodeURIComponent(id)}`;
const fetchDeskSailings = async () =>
  (await call('get', '/sailings', { params: { arrived: 'recent' } })).sailings;
const fetchVehicles = (id) => call('get', `${pathOf(id)}/vehicles`);

export const fetchManifest = (id) => call('get', `${pathOf(id)}/manifest`, { type: 'text/csv' });

/** The sailings that are planned, at sea or lately arrived. */
export const useDeskSailings = () =>
  useResource(
    useQuery({ queryKey: sailingKeys.deskList, queryFn: fetchDeskSailings, ...useLive() }),
  );

/** `{ sailing, yard, aboard }`. No copy outlives its screen, so a tick list opens on today's yard. */
export const useSailingVehicles = (id) =>
  useResource(
    useQuery({
      queryKey: sailingKeys.vehicles(id),
      queryFn: () => fetchVehicles(id),
      gcTime: 0,
      ...useLive(),
    }),
  );

/** Puts `sailing` in the timetable under `id`. With none, that one is taken out. */
function storeSailing(cache, id, sailing) {
  cache.setQueryData(sailingKeys.deskList, (sailings) =>
    sailings
      ?.filter((other) => other.id !== id)
      .concat(sailing ?? [])
      .sort(
        (one, other) =>
          one.departs_on.localeCompare(other.departs_on) || one.id.localeCompare(other.id),
      ),
  );
}

/**
 * A write after which, however it ended, the sailings and the bookings on them are read again.
 * Until then, `store(cache, result)` makes what is on screen agree with the word of success.
 */
function useSailingWrite(perform, { check, store, subject }) {
  const cache = useQueryClient();
  const thenReload = (work) => async (input) => {
    try {
      const result = await work(input);
      if (result) store(cache, result);
      return result;
    } finally {
      cache.invalidateQueries({ queryKey: sailingKeys.all });
      // The queue reloads when it comes to the front.
      cache.invalidateQueries({ queryKey: bookingKeys.all, refetchType: 'none' });
    }
  };
  return useWrite(thenReload(perform), { check: thenReload(check), subject });
}

const hasFields = (sailing, { note, request_id, ...fields }) =>
  Object.entries(fields).every(([field, value]) => sailing[field] === value);

export const useAddSailing = () =>
  useSailingWrite(async (body) => (await call('post', '/sailings', { body })).sailing, {
    check: async (body) => (await fetchDeskSailings()).find((sailing) => hasFields(sailing, body)),
    store: (cache, sailing) => storeSailing(cache, sailing.id, sailing),
    subject: ({ vessel }, text) => text.sailings.subject(vessel),
  });

export const useChangeSailing = ({ id, vessel }) =>
  useSailingWrite(async (body) => (await call('patch', pathOf(id), { body })).sailing, {
    check: async (body) =>
      (await fetchDeskSailings()).find((sailing) => sailing.id === id && hasFields(sailing, body)),
    store(cache, sailing) {
      storeSailing(cache, id, sailing);
      cache.setQueryData(sailingKeys.vehicles(id), (shown) => shown && { ...shown, sailing });
    },
    subject: (_, text) => text.sailings.subject(vessel),
  });

export const useRemoveSailing = ({ id, vessel }) =>
  useSailingWrite(() => call('delete', pathOf(id)).then(() => true), {
    check: async () => (await fetchDeskSailings()).every((sailing) => sailing.id !== id),
    store: (cache) => storeSailing(cache, id),
    subject: (_, text) => text.sailings.removeSubject(vessel),
  });

/** What a move did, read from where its vehicles are now. Undefined if it did not happen. */
function moveSeenIn({ sailing, aboard }, { action, booking_ids }) {
  const arriving = action === 'arrive';
  const there = aboard.filter(({ status }) => !arriving || status !== 'dispatched');
  const ids = new Set(there.map(({ id }) => id));
  const moved = booking_ids.filter((id) => ids.has(id));
  const shipMoved = arriving ? sailing.state === 'arrived' : sailing.state !== 'planned';
  if (!shipMoved || (booking_ids.length && !moved.length)) return undefined;
  const reason = arriving ? 'not_aboard' : 'wrong_status';
  const skipped = booking_ids.filter((id) => !ids.has(id)).map((id) => ({ id, reason }));
  return { sailing, moved, skipped };
}

/** Sends `{ action, booking_ids, note }`, where `action` is 'depart', 'add' or 'arrive'. */
export const useMoveVehicles = ({ id, vessel }) =>
  useSailingWrite(
    ({ action, ...body }) =>
      call('post', `${pathOf(id)}/${action === 'arrive' ? 'arrive' : 'depart'}`, { body }),
    {
      check: async (move) => moveSeenIn(await fetchVehicles(id), move),
      store: (cache, { sailing }) => storeSailing(cache, id, sailing),
      subject: ({ action }, text) => text.sailingVehicles.actions[action].subject(vessel),
    },
  );
