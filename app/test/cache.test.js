import { dehydrate, QueryClient } from '@tanstack/react-query';
import { bookingKeys, knownBookings, newestRows, storeBooking } from '../src/api/bookingCache';
import { deserialize, isSaved, serialize, trimSaved } from '../src/api/savedQueries';
import { formatOf } from '../src/stores/migrations';

const booking = (id, status, revision) => ({
  id,
  status,
  revision,
  created_at: '2027-03-01T01:00:00.000Z',
});
const page = (bookings) => ({ bookings, next_cursor: null });
const PAST = bookingKeys.list({ status: 'past' });

let cache;
beforeEach(() => (cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })));

function saved(role) {
  const clientState = dehydrate(cache, { shouldDehydrateQuery: isSaved });
  return serialize({ buster: String(formatOf('cache')), clientState }, role);
}

test('an answer that was overtaken on its way replaces nothing', async () => {
  const [confirmed, cancelled] = [booking('a', 'confirmed', 1), booking('a', 'cancelled', 2)];
  cache.setQueryData(bookingKeys.active, [confirmed]);
  cache.setQueryData(PAST, page([]));
  await storeBooking(cache, cancelled);
  await storeBooking(cache, confirmed);

  expect(cache.getQueryData(bookingKeys.detail('a'))).toEqual(cancelled);
  expect(cache.getQueryData(bookingKeys.active)).toEqual([]);
  expect(cache.getQueryData(PAST)).toEqual(page([cancelled]));
  expect(newestRows(cache, [confirmed], {})).toEqual([cancelled]);
  expect(newestRows(cache, [confirmed], { status: 'active' })).toEqual([]);
});

test('only the 150 latest details and the first 100 rows of a list are kept', () => {
  const all = Array.from({ length: 200 }, (_, index) => booking(`b${index}`, 'collected', 5));
  all.forEach((one, index) =>
    cache.setQueryData(bookingKeys.detail(one.id), one, { updatedAt: index + 1 }),
  );
  trimSaved(cache.getQueryCache());
  expect([...knownBookings(cache).keys()]).toEqual(all.slice(50).map(({ id }) => id));

  cache.setQueryData(PAST, page(all));
  const { queries } = deserialize(saved()).clientState;
  expect(queries.at(-1).state.data.bookings).toEqual(all.slice(0, 100));
});

test('a staff device saves no search, and no name or number from a booking', () => {
  const personal = {
    customer: { full_name: 'Devi', phone: '+60198765432' },
    collector_name: 'Devi',
    updates: [{ changes: { collector_phone: { from: null, to: '+60198765432' } } }],
  };
  cache.setQueryData(bookingKeys.detail('a'), { ...booking('a', 'arrived', 4), ...personal });
  cache.setQueryData(bookingKeys.list({ search: 'Devi' }), page([]));
  expect(saved('staff')).toContain('arrived');
  expect(saved('staff')).not.toMatch(/Devi|8765432/);
  expect(saved('customer')).toContain('"collector_name":"Devi"');
});
