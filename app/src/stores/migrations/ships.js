// Format 1 worked out a waiting booking's ship from the saved timetable. The booking now holds it.

const DAY_MS = 86_400_000;
const MALAYSIA_OFFSET_MS = 8 * 3_600_000;

const dayOf = (instant) => new Date(instant).toISOString().slice(0, 10);

export const withCutoff = (sailing) => ({
  cutoff_on: dayOf(Date.parse(sailing.departs_on) - DAY_MS),
  full: false,
  revision: 1,
  ...sailing,
});

function shipShown({ status, route_id, dropoff_date }, sailings, day) {
  if (status !== 'confirmed' && status !== 'received_at_port') return undefined;
  return sailings
    .filter((sailing) => sailing.route_id === route_id && sailing.state === 'planned')
    .filter(({ departs_on }) => departs_on > dropoff_date && departs_on >= day)
    .sort((a, b) => a.departs_on.localeCompare(b.departs_on))[0];
}

/** Takes the saved queries, and returns what gives a booking the ship and dates last shown for it. */
export function shipsShownBy(queries) {
  const timetable = queries.find(({ queryKey }) => queryKey.join() === 'sailings,list');
  const sailings = timetable?.state.data.map(withCutoff) ?? [];
  const lastUsed = Math.max(0, ...queries.map(({ state }) => state.dataUpdatedAt));
  const day = dayOf(lastUsed + MALAYSIA_OFFSET_MS);
  return (booking) => {
    const expected = shipShown(booking, sailings, day) ?? null;
    const previous = (expected ?? booking.sailing)?.previous_arrives_on ?? null;
    return { expected_sailing: expected, previous_arrives_on: previous, ...booking };
  };
}
