import { message } from '../../domain/rule.js';
import { queryOne } from '../db/query.js';
import { invalid } from '../http/errors.js';
import { uuid } from '../http/input.js';

// A cursor marks the last booking shown, so paging survives any change. For staff it holds the
// serial number, which outlasts a deleted booking. That number counts everyone's bookings, so a
// customer's holds the id instead: their bookings go only when they do.

const encode = (mark) => Buffer.from(`<${mark}`).toString('base64url');

const findOwn = queryOne((qb, $) =>
  qb
    .selectFrom('bookings')
    .select('serial')
    .where('id', '=', $.id)
    .where('user_id', '=', $.user_id),
);

export const cursorAfter = ({ role }, { id, serial }) => encode(role === 'staff' ? serial : id);

async function serialOf(db, { role, user_id }, mark) {
  if (role === 'staff') return /^\d{1,15}$/.test(mark) && mark;
  return uuid.safeParse(mark).success && (await findOwn(db, { id: mark, user_id }))?.serial;
}

/** The serial number that the page starts below. */
export async function readCursor(db, session, cursor) {
  if (!cursor) return Number.MAX_SAFE_INTEGER;
  const mark = Buffer.from(cursor, 'base64url').toString().slice(1);
  const serial = encode(mark) === cursor && (await serialOf(db, session, mark));
  if (!serial) throw invalid({ cursor: message('cursor') });
  return Number(serial);
}
