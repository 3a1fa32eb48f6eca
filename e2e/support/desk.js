// Stretches of the staff screens that many scenarios pass through.
import assert from 'node:assert/strict';
import { signIn } from './steps.js';
import { eventually, matches } from './user.js';

export const SEARCH = 'Search by ID, plate, name or mobile number';
export const NOTE = 'Note (optional)';

/** Signs in as a clerk, once one customer has made these bookings. */
export async function atDesk({ user, world }, ...bookingFields) {
  const customer = await world.customer({ full_name: 'Jelani anak Contoh', phone: '013-812 3456' });
  const bookings = [];
  for (const fields of bookingFields) bookings.push(await world.book(customer, fields));
  await signIn(user, await world.staff());
  return { customer, bookings, booking: bookings[0] };
}

/** The queue lists exactly these bookings, in this order. */
export const seeRows = (user, ...bookings) =>
  user.seeParts(
    'queue-row',
    bookings.map(({ booking_code }) => new RegExp(booking_code)),
  );

/** Types `code` as a scanner does, wherever the focus is. */
export async function scan(user, code, { prefix = '', suffix = '\n' } = {}) {
  if (user.platform !== 'web') return user.pressKeys(prefix + code + suffix);
  const { keyboard } = user.page();
  await keyboard.type(prefix + code);
  // Sent together, as a scanner's are, however busy the machine is.
  await Promise.all([...suffix].map((key) => keyboard.press(key === '\t' ? 'Tab' : key)));
}

/** This booking is the one that is open. */
export const seeOpen = (user, { booking_code }) =>
  user.seeParts('booking-code', [new RegExp([...booking_code].join('\\s?'))]);

/** In a browser, the keyboard's focus is on the control with this name. */
export const seeFocus = (user, name) =>
  eventually(async () => {
    const focused = await user.page().evaluate(() => document.activeElement.ariaLabel);
    assert.ok(matches(name, focused), `${name} should have the focus, not ${focused}`);
  });

export async function saveUpdate(user) {
  await user.tap('Save update');
  await user.tap('Yes, save');
}

export async function openSailing(user, { vessel }) {
  await user.tap('Sailings');
  await user.tap(new RegExp(`^${vessel}, `));
}

/** The name of a vehicle's row in a tick list. */
export const tickRow = ({ plate }) => new RegExp(`^${plate}, `);
