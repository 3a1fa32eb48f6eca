import { sql } from 'kysely';
import { bookingForm, expectedPriceForm } from '../../domain/booking.js';
import { today } from '../../domain/dates.js';
import { expectedSailing } from '../../domain/expected-sailing.js';
import { checkForm, message } from '../../domain/rule.js';
import { STAGES } from '../../domain/status.js';
import { newBookingCode } from '../bookings/code.js';
import { readBooking } from '../bookings/detail.js';
import { termsOfBooking } from '../bookings/search-terms.js';
import { withFirstEvent } from '../bookings/timeline.js';
import { queryOne } from '../db/query.js';
import { DAY, instant, newId } from '../db/values.js';
import { offeredFare } from '../fares/queries.js';
import { conflict, invalid, rateLimited } from '../http/errors.js';
import { readTimetable } from '../sailings/timetable.js';
import { requireFare, requireFreePlate } from './refusals.js';

export const MAX_ACTIVE_BOOKINGS = 100;
const BOOKINGS_A_DAY = 300;
const ATTEMPTS = 5;

const confirmForm = { ...bookingForm, ...expectedPriceForm };

const GIVEN = [
  ...Object.keys(bookingForm),
  ...['id', 'booking_code', 'user_id', 'request_id', 'status', 'revision'],
  ...['created_at', 'updated_at', 'search_terms', 'given_sailing_id', 'given_arrives_on'],
];

/** The oldest of the customer's last `$.daily` bookings, which must be a day old for another. */
const oldestCounted = ($, { bookedAt }) =>
  sql`coalesce(${bookedAt($.user_id, sql`${$.daily} - 1`)}, '')`;

const selectUsage = queryOne((qb, $, dialect) =>
  qb.selectNoFrom([
    dialect.activeBookings($.user_id).as('active'),
    oldestCounted($, dialect).as('oldest'),
  ]),
);

// One statement applies every rule. Why it inserted nothing is worked out only when it did.
const insertBooking = withFirstEvent((qb, $, dialect) =>
  qb
    .insertInto('bookings')
    .columns([...GIVEN, 'quoted_price_myr'])
    .expression(
      offeredFare(qb, $)
        .select([...GIVEN.map((name) => $[name].as(name)), 'price_myr'])
        .where('price_myr', '=', sql`coalesce(${$.expected_price_myr}, price_myr)`)
        // The ship was chosen from this revision of the timetable. CASE takes the locks in order.
        .where(
          sql`case when ${dialect.activeBookings($.user_id)} >= ${$.most} then null
            when ${oldestCounted($, dialect)} > ${$.dayAgo} then null
            else ${dialect.shareTimetable($.route_id)} end`,
          '=',
          $.timetable_revision,
        ),
    )
    .onConflict((existing) => existing.doNothing()),
);

const selectRequested = queryOne((qb, $) =>
  qb
    .selectFrom('bookings')
    .select('id')
    .where('user_id', '=', $.user_id)
    .where('request_id', '=', $.request_id),
);

/** The booking that the customer made under `request_id`, or null. */
export async function findRequested(db, session, request_id) {
  const original = await selectRequested(db, { user_id: session.user_id, request_id });
  return original ? readBooking(db, session, original.id) : null;
}

/** A repeated request gets its original booking before any other rule is applied. */
export async function refuseRepeat(db, session, request_id) {
  const booking = await findRequested(db, session, request_id);
  if (!booking) return;
  throw conflict('duplicate_request', message('duplicateRequest'), { extra: { booking } });
}

/** Throws the reason why nothing was inserted, unless that has passed or a new try mends it. */
async function explainRefusal(db, session, entry) {
  await refuseRepeat(db, session, entry.request_id);
  await requireFreePlate(db, entry);
  const { most, daily, dayAgo } = entry;
  const { active, oldest } = await selectUsage(db, entry);
  if (active >= most) throw conflict('too_many_bookings', message('tooManyBookings', { most }));
  if (oldest > dayAgo) {
    throw rateLimited('tooManyToday', Date.parse(oldest) - Date.parse(dayAgo), { most: daily });
  }
  await requireFare(db, entry);
}

function newEntry(details, booking_code, timetable) {
  const now = instant();
  const ship = expectedSailing(timetable.sailings, details, today());
  return {
    ...details,
    id: newId(),
    booking_code,
    status: STAGES[0],
    revision: 1,
    created_at: now,
    updated_at: now,
    search_terms: termsOfBooking(booking_code, details.plate),
    given_sailing_id: ship?.id ?? null,
    given_arrives_on: ship?.arrives_on ?? null,
    timetable_revision: timetable.revision,
    daily: Math.max(BOOKINGS_A_DAY, details.most),
    dayAgo: instant(-DAY),
  };
}

/** `most` is how many active bookings a customer may hold. */
export async function createBooking(
  db,
  session,
  input,
  { most = MAX_ACTIVE_BOOKINGS, newCode = newBookingCode },
) {
  const { request_id } = input;
  const { user_id } = session;
  const { values, errors } = checkForm(confirmForm, input);
  if (errors) {
    await refuseRepeat(db, session, request_id);
    throw invalid(errors);
  }

  let timetable = await readTimetable(db, values.route_id);
  for (let attempt = 0; attempt < ATTEMPTS;) {
    const entry = newEntry({ ...values, user_id, request_id, most }, newCode(), timetable);
    if (await insertBooking(db, entry)) return readBooking(db, session, entry.id);
    await explainRefusal(db, session, entry);
    timetable = await readTimetable(db, values.route_id);
    if (timetable.revision === entry.timetable_revision) attempt++;
  }
  throw new Error('No booking code was free');
}
