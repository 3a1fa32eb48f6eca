// Finding the one booking that a scan or a whole plate names.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { wholeCode } from '@seberang/domain/booking-search';
import { isActive } from '@seberang/domain/status';
import { knownBookings, LARGEST_PAGE } from './bookingCache';
import { listQuery } from './bookingList';
import { detailQuery } from './bookings';
import { call } from './client';
import { useResource } from './resource';

const onDevice = (cache) => [...knownBookings(cache).values()].map(({ booking }) => booking);

/**
 * The `id` of the booking that `reference` names, which is that id or a booking ID. Until it is known
 * there is the `lookup`, a resource, and `missing` once the server has said that there is none.
 */
export function useBookingId(reference) {
  const cache = useQueryClient();
  const isCode = wholeCode(reference) === reference;
  const idIn = (bookings) => bookings.find(({ booking_code }) => booking_code === reference)?.id;
  const [known] = useState(() => (isCode ? idIn(onDevice(cache)) : reference));
  const query = useQuery({ ...listQuery({ search: reference }), enabled: !known });
  const { failure, refresh } = useResource(query);
  const id = known ?? (query.data && idIn(query.data.bookings));
  return { id, missing: !id && Boolean(query.data), lookup: { failure, refresh } };
}

/** Whether the server has been asked for this booking, and has answered, since it was opened. */
export const useIsRead = (id) =>
  useQuery({ ...detailQuery(id), enabled: false }).isFetchedAfterMount;

/** The booking with this ID, or undefined. */
export const findByCode = async (code) =>
  (await call('get', '/bookings', { params: { q: code } })).bookings.find(
    ({ booking_code }) => booking_code === code,
  );

/** Returns `find(plate)`: the active booking with exactly that plate. Offline, the device answers. */
export function useFindByPlate() {
  const cache = useQueryClient();
  async function findOnServer(isMatch, params) {
    const { bookings, next_cursor: cursor } = await call('get', '/bookings', { params });
    return bookings.find(isMatch) ?? (cursor && findOnServer(isMatch, { ...params, cursor }));
  }
  return (plate) => {
    const isMatch = (booking) => booking.plate === plate && isActive(booking.status);
    const params = { q: plate, status: 'active', limit: LARGEST_PAGE };
    return findOnServer(isMatch, params).catch(() => onDevice(cache).find(isMatch));
  };
}
