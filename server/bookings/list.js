import { message } from '../../domain/rule.js';
import { checkPlate, tidyPlate } from '../../domain/plate.js';
import { invalid } from '../http/errors.js';
import { listQuery } from './list-query.js';
import { isWorthIndex } from './search-index.js';
import { termsOfSearch } from './search-terms.js';

// A cursor holds the serial number of the last booking shown, so paging survives any change.
const toCursor = (serial) => Buffer.from(`<${serial}`).toString('base64url');

function fromCursor(cursor) {
  const serial = /^<(\d{1,15})$/.exec(Buffer.from(cursor, 'base64url').toString())?.[1];
  if (serial && toCursor(serial) === cursor) return Number(serial);
  throw invalid({ cursor: message('cursor') });
}

/** Codes keep to the characters and length of a plate, so nothing else can match either. */
const canMatch = (text) => !checkPlate(text.padEnd(2, '0')).error;

/** `rows` holds more than the limit when there is another page. */
function pageJson(rows, limit) {
  const bookings = rows.slice(0, limit).map(({ json }) => json);
  const cursor = rows.length > limit ? toCursor(rows[limit - 1].serial) : null;
  return `{"bookings":[${bookings}],"next_cursor":${JSON.stringify(cursor)}}`;
}

/** Resolves to the answer as JSON text. */
export async function listBookings(db, { role, user_id }, { status, route, q, limit, cursor }) {
  const before = cursor ? fromCursor(cursor) : Number.MAX_SAFE_INTEGER;
  const text = q ? tidyPlate(q) : '';
  if (text && !canMatch(text)) return pageJson([], limit);

  const terms = role === 'staff' ? termsOfSearch(text) : '';
  const method = (await isWorthIndex(db, terms)) ? 'indexed' : 'scanned';
  const search = text ? method : undefined;
  const select = listQuery({ role, status, byRoute: route !== undefined, search, limit });
  const pattern = `%${text}%`;
  const rows = await select(db, { user_id, route, pattern, terms, before });
  return pageJson(rows, limit);
}
