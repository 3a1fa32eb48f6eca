// Stretches of the app that many scenarios pass through.

export const KLANG_TO_KUCHING = /^Port Klang → Port Kuching/;
export const KLANG_TO_KK = /^Port Klang → Port Kota Kinabalu/;
export const OFFLINE = "You're offline";
export const NO_FARE = 'This route is not available for this vehicle';

/** A customer's card or a clerk's row. */
export const card = (booking, status = '') =>
  new RegExp(`^(?=.*, ${status}).*, (Booking ID )?${booking.booking_code}`);

export async function enterPassword(user, { email, password }) {
  await user.type('E-mail', email);
  await user.type('Password', password);
  await user.tap('Sign in');
}

export async function signIn(user, account) {
  await user.tap('Sign in');
  await enterPassword(user, account);
  await user.seeEnabled('Profile');
}

export async function signOut(user) {
  await user.tap('Profile');
  await user.tap('Sign out');
}

/** Signs in as a new customer who already has these bookings. */
export async function asCustomer({ user, world }, ...bookingFields) {
  const customer = await world.customer();
  const bookings = [];
  for (const fields of bookingFields) bookings.push(await world.book(customer, fields));
  await signIn(user, customer);
  await user.see(bookings.at(-1)?.booking_code ?? 'No active shipments');
  return { customer, bookings, booking: bookings[0] };
}

export async function fillSignUp(user, phone) {
  await user.tap('Create account');
  await user.type('Full name', 'Devi a/p Contoh');
  await user.type('Mobile number', phone);
  await user.type('E-mail', ' Devi@Example.com ');
  await user.type('Password', 'laut china selatan');
}

export async function toVehicleStep(user, route = KLANG_TO_KUCHING) {
  await user.tap('New shipment');
  await user.tap(route);
  await user.tap('Continue');
}

export async function chooseClass(user, name) {
  await user.tap(/^Size class/);
  await user.tap(new RegExp(`^${name}, RM`));
}

export async function fillVehicle(
  user,
  { size = 'Sedan', plate = 'abc 1234', make = 'Honda', model = 'City' } = {},
) {
  await chooseClass(user, size);
  await user.type('Registration plate', plate);
  await user.type('Make', make);
  await user.type('Model', model);
  await user.tap('White');
}

export async function toReview(user, vehicle) {
  await toVehicleStep(user);
  await fillVehicle(user, vehicle);
  await user.tap('Review booking');
  await user.see('Check your booking');
}

export async function backToHome(user, steps) {
  for (let step = 0; step < steps; step += 1) await user.tap('Back');
  await user.seeEnabled('New shipment');
}

export const seeStatus = (user, status, patience) =>
  user.seeParts('current-status', [new RegExp(status)], patience);

/** One booking is listed and the other is not, at the same moment. */
export const seeOnly = (user, wanted, other) =>
  user.see(new RegExp(`^(?!.*${other.booking_code}).*${wanted.booking_code}`, 's'));

/** Slows the app's own refreshes, so that the next tap is what learns of a change. */
export const slowRefreshes = (world) =>
  world.spoil({ call: '^GET /(bookings|routes|fares)', delay: 5000 });

export const seeFare = (user, pattern) => user.seeParts('running-fare', [pattern]);
