import { booking } from '../../server/api/shapes/responses.js';
import { serialize } from '../src/api/savedQueries';

const words = (text) => text.trim().split(/\s+/);

/**
 * The fields of a booking that may reach a staff device's storage, at any depth. A new field that
 * holds a person's details belongs in CUSTOMER_DETAILS, in api/savedQueries.js, and any other here.
 */
const HARMLESS = words(`
  id booking_code user_id route_id vehicle_type size_class plate make model colour note
  dropoff_date quoted_price_myr status cancelled_reason revision created_at updated_at
  sailing vessel departs_on arrives_on state previous_departs_on previous_arrives_on
  expected_sailing cutoff_on full
  events updates sequence actor_id actor_name entered_by collected_by kind cause changes
`);

/** A value with every field that `shape` can have. */
function sampleOf(shape) {
  if (shape.unwrap) return sampleOf(shape.unwrap());
  const fields = Object.entries(shape.shape ?? {});
  return Object.fromEntries(fields.map(([name, field]) => [name, sampleOf(field)]));
}

const namesIn = (value) =>
  Object.entries(value).flatMap(([name, part]) => [name, ...namesIn(part)]);

test("a representative's name in the timeline stays off a staff device's storage", () => {
  const name = 'Ali bin Contoh';
  const events = [{ status: 'collected', collected_by: 'collector', collector_name: name }];
  const updates = [{ kind: 'amended', changes: { collector_name: { from: null, to: name } } }];
  expect(serialize({ events, updates }, 'customer')).toContain(name);
  expect(serialize({ events, updates }, 'staff')).not.toContain(name);
});

test('a staff device saves only the fields of a booking that are known to be harmless', () => {
  const saved = JSON.parse(serialize(sampleOf(booking), 'staff'));
  expect(new Set(namesIn(saved))).toEqual(new Set(HARMLESS));
});
