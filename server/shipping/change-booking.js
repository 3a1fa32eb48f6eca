import {
  CHANGEABLE_FIELDS,
  changeForm,
  describeChanges,
  mayChange,
  mayEverChange,
} from '../../domain/booking-change.js';
import { foldName } from '../../domain/booking-search.js';
import { expectedPriceForm } from '../../domain/booking.js';
import { checkForm, message } from '../../domain/rule.js';
import { lockUser } from '../accounts/users.js';
import { readBooking } from '../bookings/detail.js';
import { lockBooking } from '../bookings/locks.js';
import { termsOfBooking } from '../bookings/search-terms.js';
import { query, slotsFor } from '../db/query.js';
import { ApiError, conflict, invalid } from '../http/errors.js';
import { accepted } from '../http/input.js';
import { requireBoardable } from '../sailings/queries.js';
import { assignShips } from './assign-ships.js';
import { requireRoomForChange } from './caps.js';
import { requireFare, requireFreePlate, staleBooking } from './refusals.js';

const FIXED_FIELDS = ['route_id', 'vehicle_type'];

const updateBooking = query((qb, $) =>
  qb
    .updateTable('bookings')
    .set(
      slotsFor([...CHANGEABLE_FIELDS, 'quoted_price_myr', 'search_terms', 'collector_search_name']),
    )
    .where('id', '=', $.id),
);

const eachWith = (fields, reason) => Object.fromEntries(fields.map((field) => [field, reason]));

/** Refuses a change of `fields` that is not this caller's to make, now or at all. */
function requireAllowed({ role }, booking, fields) {
  const never = fields.filter((field) => !mayEverChange(role, field));
  if (never.length > 0) {
    const reason = message('forbidden', { role: role === 'staff' ? 'customer' : 'staff' });
    throw new ApiError(403, 'forbidden', reason, { fields: eachWith(never, reason) });
  }
  const notNow = fields.filter((field) => !mayChange(role, booking.status, field));
  if (notNow.length > 0) {
    const reason = message('cannotChange');
    throw conflict('invalid_transition', reason, {
      fields: eachWith(notNow, reason),
      extra: { booking },
    });
  }
}

/** The tidied values that differ from the booking. With none, even an old revision will do. */
function acceptedChanges(session, booking, input) {
  const fixed = FIXED_FIELDS.filter((field) => (input[field] ?? booking[field]) !== booking[field]);
  if (fixed.length > 0) throw invalid(eachWith(fixed, message('needsNewBooking')));
  const { values, errors } = checkForm(changeForm(booking), input);
  const fields = Object.keys({ ...values, ...errors });
  requireAllowed(session, booking, fields);
  if (fields.length > 0 && input.revision !== booking.revision) throw staleBooking(booking);
  if (errors) throw invalid(errors);
  return values;
}

/** A customer can always withdraw someone's right to take their vehicle. */
const onlyRemovesCollector = ({ collector_name, collector_phone, ...rest }) =>
  collector_name === null && collector_phone === null && Object.keys(rest).length === 0;

/** Changes a booking and adds the update that says so. With nothing to change, it writes nothing. */
export async function changeBooking(tx, session, id, input) {
  const { expected_price_myr } = accepted(expectedPriceForm, input);
  // So that no other booking of theirs takes the plate meanwhile.
  await lockUser(tx, { id: (await readBooking(tx, session, id)).user_id });
  await lockBooking(tx, id);
  const before = await readBooking(tx, session, id);
  const { sailing_id, ...details } = acceptedChanges(session, before, input);
  if (!sailing_id && Object.keys(details).length === 0) return;
  if (!onlyRemovesCollector(details)) requireRoomForChange(session, before);

  const after = { ...before, ...details, sailing_id: sailing_id ?? before.sailing?.id ?? null };
  if (sailing_id) await requireBoardable(tx, sailing_id, before);
  if (details.plate) await requireFreePlate(tx, after);
  if (details.size_class) {
    after.quoted_price_myr = await requireFare(tx, { ...after, expected_price_myr });
  }
  await updateBooking(tx, {
    ...after,
    search_terms: termsOfBooking(after.booking_code, after.plate),
    collector_search_name: after.collector_name && foldName(after.collector_name),
  });

  const fields = [...Object.keys(details), ...(details.size_class ? ['quoted_price_myr'] : [])];
  const changes = describeChanges(before, after, fields);
  await assignShips(tx, { ids: [id], step: 'change', changes, actor_id: session.user_id });
}
