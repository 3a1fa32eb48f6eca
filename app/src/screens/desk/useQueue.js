import { wholeCode } from '@seberang/domain/booking-search';
import { DESK_LISTS } from '@seberang/domain/desk-lists';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { STATUSES } from '@seberang/domain/status';
import { useState } from 'react';
import { useBookingList, useListAhead } from '../../api/bookingList';
import { useTimelinesAhead } from '../../api/bookings';
import { usePort } from '../../stores/desk';

/** An address can hold anything, and a list means nothing without a port. */
function filterIn(params = {}, port) {
  const known = (value, values) => (values.includes(value) ? value : undefined);
  const list = port ? known(params.list, DESK_LISTS) : undefined;
  const status = list ? undefined : known(params.status, STATUSES);
  return { list, status, route: known(params.route, ROUTE_IDS) };
}

const askedFor = (filter, port) => ({ ...filter, port: filter.list && port, counts: port });

/** The counts come with each page, and stay up while another list of the same `scope` loads. */
function useCounts(scope, page) {
  const [held, setHeld] = useState({});
  if (page?.counts && (page.counts !== held.counts || scope !== held.scope))
    setHeld({ scope, counts: page.counts });
  return held.scope === scope ? held.counts : undefined;
}

/**
 * The desk's list for the screen's `params`, or for its `search`. `loadList(edit, port?)` loads the one
 * that an edit of the params, or another port, is about to bring.
 */
export function useQueue(params, search) {
  const port = usePort();
  const filter = filterIn(params, port);
  const list = useBookingList(search ? { search, counts: port } : askedFor(filter, port));
  const loadAhead = useListAhead();
  const loadList = (edit, at = port) => loadAhead(askedFor({ ...filter, ...edit }, at));
  // A whole ID names one booking, which Enter is about to open.
  useTimelinesAhead(wholeCode(search) ? list.data : undefined);
  const counts = useCounts(`${port} ${filter.route}`, list.page);
  return { filter, list, counts, loadList };
}
