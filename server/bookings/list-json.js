import { sql } from 'kysely';
import { BOOKING, relatedColumns } from './columns.js';

// The database writes each listed booking as JSON, and the pieces are joined here. Decoding the
// columns and encoding them again costs a third more server time, which puts a list on PostgreSQL
// under its goal of twice the baseline.

// A numeric would become a JSON number.
const shown = (name) =>
  name === 'quoted_price_myr' ? sql`cast(${sql.ref(name)} as text)`.as(name) : name;

/** What a query on `bookings` selects for `pageJson`. */
export const jsonColumns = (qb, dialect, role) => [
  dialect.jsonObject(qb.selectNoFrom(BOOKING.map(shown))).as('booking'),
  ...relatedColumns(qb, dialect, role),
];

const bookingJson = ({ booking, sailing, expected_sailing, customer }) =>
  `${booking.slice(0, -1)},"sailing":${sailing},"expected_sailing":${expected_sailing}${
    customer ? `,"customer":${customer}` : ''
  }}`;

/** `{ bookings, ...rest }` as JSON text. */
export const pageJson = (rows, rest) =>
  `{"bookings":[${rows.map(bookingJson)}],${JSON.stringify(rest).slice(1)}`;
