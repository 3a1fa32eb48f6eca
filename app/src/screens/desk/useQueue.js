import { DESK_LISTS } from '@seberang/domain/desk-lists';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { STATUSES } from '@seberang/domain/status';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useBookingList, useFindBookings } from '../../api/bookingList';
import { useBooking } from '../../api/bookings';
import { usePort } from '../../stores/desk';
import { useDeskSearch } from './useDeskSearch';

/** An address can hold anything, and a list means nothing without a port. */
function filterIn(params = {}, port) {
  const known = (value, values) => (values.includes(value) ? value : undefined);
  const list = port ? known(params.list, DESK_LISTS) : undefined;
  const status = list ? undefined : known(params.status, STATUSES);
  return { list, status, route: known(params.route, ROUTE_IDS) };
}

/** The port's counts come with each page, and stay up while the next list loads. */
function useCounts(port, page) {
  const [held, setHeld] = useState({});
  if (page?.counts && page.counts !== held.counts) setHeld({ port, counts: page.counts });
  return held.port === port ? held.counts : undefined;
}

/** The desk's list for the screen's `params`, or for its search. Enter on a sole match calls `open`. */
export function useQueue(params, open) {
  const port = usePort();
  const filter = filterIn(params, port);
  const find = useFindBookings();
  const { search, box } = useDeskSearch((typed) => find({ search: typed, counts: port }), open);
  const asked = search ? { search } : { ...filter, port: filter.list && port };
  const list = useBookingList({ ...asked, counts: port });
  const counts = useCounts(port, list.page);
  return { filter, search, box, list, counts };
}

/** The open booking is read again when its row changes or goes, so one poll serves them both. */
export function useListedBooking(id, rows) {
  const resource = useBooking(id, { live: false });
  const revision = rows?.find((row) => row.id === id)?.revision;
  const seen = useRef(revision);
  const refresh = useEffectEvent(resource.refresh);
  useEffect(() => {
    if (revision !== seen.current) refresh();
    seen.current = revision;
  }, [revision]);
  return resource;
}
