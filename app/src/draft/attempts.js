import { holdsFields } from './edit';

// An attempt is one press of Confirm whose booking has not turned up: `{ fields, price, missed }`.
// It is kept apart from the draft's own fields, which may be edited meanwhile. It is in doubt until
// the server says that it has no such booking, and `missed` from then on, though it may yet arrive.
// A draft's attempts share one request id, so at most one of them is ever booked.
// `fields` is null in one that was saved in format 1, which did not keep what was sent.

export const inDoubt = (attempts = []) => attempts.filter(({ missed }) => !missed);

/** The attempts with this one last, and no copy of it. */
export function withAttempt(attempts = [], { fields, price }) {
  const isCopy = (one) => one.fields && holdsFields(one.fields, fields) && one.price === price;
  return [...attempts.filter((one) => !isCopy(one)), { fields, price, missed: false }];
}

export const allMissed = (attempts) => attempts.map((attempt) => ({ ...attempt, missed: true }));

/**
 * What the customer should be told, as `{ missed, attempts }`, or undefined. Doubt comes first.
 * A vehicle that is on one of the `active` bookings is never said to be unbooked.
 */
export function attemptNews(attempts = [], active = []) {
  const doubted = inDoubt(attempts);
  if (doubted.length) return { missed: false, attempts: doubted };
  const unbooked = attempts.filter(
    ({ fields }) => !active.some(({ plate }) => plate === fields?.plate),
  );
  return unbooked.length ? { missed: true, attempts: unbooked.slice(-1) } : undefined;
}
