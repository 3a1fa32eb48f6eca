import { randomUUID } from 'node:crypto';
import { bookingDetails, PASSWORD, sailingDetails, signUpDetails } from './people.js';

/**
 * A well-formed request for every call of the API, as `{ name, method, path, body }`, about one
 * customer's records. The last ends the caller's session.
 */
function everyCall({ email, booking, request, sailing }) {
  const bodies = {
    'GET /health': undefined,
    'POST /auth/signup': signUpDetails(),
    'POST /auth/login': { email, password: PASSWORD },
    'POST /auth/forgot': { email: `${randomUUID()}@example.com` },
    'POST /auth/reset': { email, code: '00000000', password: PASSWORD },
    'POST /accounts/removed': { ids: [randomUUID()] },
    'GET /me': undefined,
    'PATCH /me': { full_name: 'New Name', phone: '0123456789', language: 'en' },
    'POST /me/password': { current_password: 'a wrong guess', password: 'a new password' },
    'POST /me/mail-code': undefined,
    'GET /operator': undefined,
    'PUT /device-token': { token: `local:${randomUUID()}`, platform: 'ios' },
    'GET /routes': undefined,
    'GET /fares': undefined,
    'POST /bookings': bookingDetails({ note: 'A note', expected_price_myr: '1850.00' }),
    'GET /booking-requests/:id': undefined,
    'POST /requests/:id/settle': undefined,
    'GET /bookings': undefined,
    'GET /bookings/:id': undefined,
    'PATCH /bookings/:id': {
      revision: 1,
      plate: 'NEW 1',
      colour: 'Blue',
      expected_price_myr: '1850.00',
    },
    'POST /bookings/:id/notes': { request_id: randomUUID(), note: 'A note' },
    'POST /bookings/:id/cancel': { reason: 'A reason' },
    'POST /bookings/:id/events': { status: 'received_at_port', note: 'A note' },
    'DELETE /bookings/:id/notes/:sequence': undefined,
    'GET /desk': undefined,
    'GET /sailings': undefined,
    'POST /sailings': sailingDetails({ request_id: randomUUID() }),
    'POST /sailings/reach': sailingDetails(),
    'PATCH /sailings/:id': {
      vessel: 'Another Ship',
      arrives_on: booking.dropoff_date,
      note: 'A note',
    },
    'POST /sailings/:id/depart': { booking_ids: [], note: 'A note' },
    'POST /sailings/:id/arrive': { booking_ids: [], note: 'A note' },
    'GET /sailings/:id/vehicles': undefined,
    'GET /sailings/:id/manifest': undefined,
    'DELETE /sailings/:id': undefined,
    'POST /deletion-requests': { reason: 'A reason' },
    'GET /deletion-requests': undefined,
    'GET /deletion-requests/:id': undefined,
    'POST /deletion-requests/:id/complete': undefined,
    'DELETE /deletion-requests/:id': undefined,
    'POST /auth/logout': undefined,
  };
  return Object.entries(bodies).map(([name, body]) => {
    const [method, pattern] = name.split(' ');
    const { id } = { bookings: booking, sailings: sailing }[pattern.split('/')[1]] ?? request;
    const path =
      pattern === '/desk' ? '/desk?port=KLG' : pattern.replace(':id', id).replace(':sequence', 2);
    return { name, method, pattern, path, body };
  });
}

/** A customer with a confirmed booking and a pending deletion request, and the calls about them. */
export async function customerWithRecords(world) {
  const owner = await world.signUp();
  const [booking, request] = [await owner.book(), await owner.askForDeletion()];
  const sailing = await world.clerk.addSailing();
  return {
    owner,
    booking,
    calls: everyCall({ email: owner.profile.email, booking, request, sailing }),
  };
}
