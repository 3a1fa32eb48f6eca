import { z } from 'zod';
import { cancelForm, statusNoteForm } from '../../../domain/booking.js';
import {
  response,
  booking,
  conflictResponse,
  deskCounts,
  listedBooking,
  money,
} from '../shapes/responses.js';
import { accepted, idParams, uuid } from '../../http/input.js';
import { logStaffAction } from '../logging.js';
import { changeBooking } from '../../shipping/change-booking.js';
import { createBooking, findRequested, refuseRepeat } from '../../shipping/create-booking.js';
import { readBooking } from '../../bookings/detail.js';
import { listBookings } from '../../bookings/list.js';
import { addNote } from '../../shipping/notes.js';
import {
  changeBody,
  cancelBody,
  confirmBody,
  eventBody,
  listFilters,
  noteBody,
} from '../shapes/bookings.js';
import { changeStatus } from '../../shipping/change-status.js';

const one = response({ booking });
const page = response({
  bookings: z.array(listedBooking),
  next_cursor: z.string().nullable(),
  counts: deskCounts.optional(),
});
const wrongStatus = conflictResponse('invalid_transition, with the current booking', { booking });
const bookingOrFare = { booking: booking.optional(), price_myr: money.optional() };
const notCreated = conflictResponse(
  'duplicate_request, with the original booking; duplicate_plate; too_many_bookings; or fare_changed, with price_myr',
  bookingOrFare,
);
const notChanged = conflictResponse(
  'stale or invalid_transition, with the current booking; duplicate_plate; or fare_changed, with price_myr',
  bookingOrFare,
);

export function bookingEndpoints(app, { db, maxActiveBookings }) {
  async function move({ session, params, log }, change) {
    const moved = await changeStatus(db, session, params.id, change);
    if (session.role === 'staff') {
      const ids = { booking_id: moved.id, status: moved.status };
      logStaffAction(log, session.user_id, 'change_status', ids);
    }
    return { booking: moved };
  }

  app.post('/bookings', {
    config: { access: 'customer' },
    schema: {
      summary: 'Confirm a booking',
      body: confirmBody,
      response: { 201: one, 409: notCreated },
    },
    // A repeat is answered as one whatever it now holds, so a wrong shape is refused here.
    attachValidation: true,
    async handler({ session, body, validationError }, reply) {
      if (validationError) {
        const { data: request_id } = uuid.safeParse(body?.request_id);
        if (request_id) await refuseRepeat(db, session, request_id);
        throw validationError;
      }
      reply.code(201);
      return { booking: await createBooking(db, session, body, { most: maxActiveBookings }) };
    },
  });

  app.get('/booking-requests/:id', {
    config: { access: 'customer' },
    schema: {
      summary: 'Find out whether a request_id made a booking, without making one',
      params: idParams,
      response: { 200: response({ booking: booking.nullable() }) },
    },
    handler: async ({ session, params }) => ({
      booking: await findRequested(db, session, params.id),
    }),
  });

  app.get('/bookings', {
    schema: {
      summary: "List your bookings, or as staff everyone's, newest first",
      querystring: listFilters,
      response: { 200: page },
    },
    async handler({ session, query }, reply) {
      reply.type('application/json; charset=utf-8');
      return listBookings(db, session, query);
    },
  });

  app.get('/bookings/:id', {
    schema: {
      summary: 'Read a booking and its timeline',
      params: idParams,
      response: { 200: one },
    },
    handler: async ({ session, params }) => ({
      booking: await readBooking(db, session, params.id),
    }),
  });

  app.patch('/bookings/:id', {
    schema: {
      summary: 'Change a booking, keeping its ID',
      params: idParams,
      body: changeBody,
      response: { 200: one, 409: notChanged },
    },
    async handler({ session, params, body, log }) {
      const changed = await changeBooking(db, session, params.id, body);
      if (session.role === 'staff') {
        logStaffAction(log, session.user_id, 'change_booking', { booking_id: changed.id });
      }
      return { booking: changed };
    },
  });

  app.post('/bookings/:id/notes', {
    config: { access: 'staff' },
    schema: {
      summary: "Add a note to a booking's timeline; a repeat adds nothing",
      params: idParams,
      body: noteBody,
      response: { 201: one },
    },
    async handler({ session, params, body, log }, reply) {
      const noted = await addNote(db, session, params.id, body);
      logStaffAction(log, session.user_id, 'add_note', { booking_id: noted.id });
      reply.code(201);
      return { booking: noted };
    },
  });

  app.post('/bookings/:id/cancel', {
    schema: {
      summary: 'Cancel a booking that is still confirmed',
      params: idParams,
      body: cancelBody,
      response: { 200: one, 409: wrongStatus },
    },
    handler: (request) =>
      move(request, { status: 'cancelled', note: accepted(cancelForm, request.body).reason }),
  });

  app.post('/bookings/:id/events', {
    config: { access: 'staff' },
    schema: {
      summary: 'Move a booking to its next status',
      params: idParams,
      body: eventBody,
      response: { 201: one, 409: wrongStatus },
    },
    handler(request, reply) {
      const { note } = accepted(statusNoteForm, request.body);
      reply.code(201);
      return move(request, { ...request.body, note });
    },
  });
}
