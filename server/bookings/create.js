import { sql } from 'kysely';
import { bookingForm } from '../../domain/booking.js';
import { checkPrice } from '../../domain/money.js';
import { accept, checkForm, message } from '../../domain/rule.js';
import { STAGES } from '../../domain/status.js';
import { query, queryOne } from '../db/query.js';
import { instant, newId } from '../db/values.js';
import { findOfferedFare, offeredFare } from '../fares/queries.js';
import { conflict, invalid, noFare } from '../http/errors.js';
import { newBookingCode } from './code.js';
import { BOOKING, IS_ACTIVE } from './columns.js';
import { readBooking } from './detail.js';
import { termsOfBooking } from './search-terms.js';

const ATTEMPTS = 5;

const confirmForm = {
  ...bookingForm,
  expected_price_myr: (price) => (price == null ? accept(null) : checkPrice(price)),
};

const GIVEN = [
  ...BOOKING.filter((name) => name !== 'quoted_price_myr'),
  'request_id',
  'search_terms',
];

// One statement prices the booking and lets the unique indexes settle every race.
const insertBooking = queryOne((db, $) =>
  db
    .insertInto('bookings')
    .columns([...GIVEN, 'quoted_price_myr'])
    .expression(
      offeredFare(db, $)
        .select([...GIVEN.map((name) => $[name].as(name)), 'price_myr'])
        .where('price_myr', '=', sql`coalesce(${$.expected_price_myr}, price_myr)`),
    )
    .onConflict((existing) => existing.doNothing())
    .returning('quoted_price_myr'),
);

const selectRivals = query((db, $) => {
  const own = db
    .selectFrom('bookings')
    .select(['id', 'request_id'])
    .where('user_id', '=', $.user_id);
  return own
    .where('request_id', '=', $.request_id)
    .unionAll(own.where('plate', '=', $.plate).where(IS_ACTIVE));
});

/** The booking that the customer made under `request_id`, or null. */
export async function findRequested(db, session, request_id) {
  const [original] = await selectRivals(db, { user_id: session.user_id, request_id, plate: null });
  return original ? readBooking(db, session, original.id) : null;
}

/** A repeated request gets its original booking before any other rule is applied. */
export async function refuseRepeat(db, session, { request_id, plate = null }) {
  const rivals = await selectRivals(db, { user_id: session.user_id, request_id, plate });
  const original = rivals.find((rival) => rival.request_id === request_id);
  if (!original) return rivals;
  throw conflict('duplicate_request', message('duplicateRequest'), {
    extra: { booking: await readBooking(db, session, original.id) },
  });
}

/** Throws the reason why nothing was inserted, unless that has passed or was only the code. */
async function explainRefusal(db, session, entry) {
  const rivals = await refuseRepeat(db, session, entry);
  if (rivals.length > 0) {
    const plate = message('duplicatePlate');
    throw conflict('duplicate_plate', plate, { fields: { plate } });
  }
  const fare = await findOfferedFare(db, entry);
  if (!fare) throw noFare();
  if (entry.expected_price_myr && entry.expected_price_myr !== fare.price_myr) {
    const reason = message('fareChanged', { price: fare.price_myr });
    throw conflict('fare_changed', reason, { extra: fare });
  }
}

function newBooking(user_id, { expected_price_myr, ...details }, booking_code) {
  const created_at = instant();
  return {
    id: newId(),
    booking_code,
    user_id,
    ...details,
    quoted_price_myr: expected_price_myr,
    status: STAGES[0],
    cancelled_reason: null,
    created_at,
    updated_at: created_at,
  };
}

/** The event that the database wrote with the booking. */
const firstEvent = ({ id, status, user_id, created_at }) => ({
  id,
  status,
  note: null,
  actor_id: user_id,
  created_at,
});

export async function createBooking(db, session, input, newCode = newBookingCode) {
  const { request_id } = input;
  const { values, errors } = checkForm(confirmForm, input);
  if (errors) {
    await refuseRepeat(db, session, { request_id });
    throw invalid(errors);
  }

  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const booking = newBooking(session.user_id, values, newCode());
    const search_terms = termsOfBooking(booking.booking_code, booking.plate);
    const entry = { ...booking, ...values, request_id, search_terms };
    const priced = await insertBooking(db, entry);
    if (priced) return Object.assign(booking, priced, { events: [firstEvent(booking)] });
    await explainRefusal(db, session, entry);
  }
  throw new Error('No booking code was free');
}
