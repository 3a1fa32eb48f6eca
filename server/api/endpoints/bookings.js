import { z } from 'zod';
import { cancelForm, statusNoteForm } from '../../../domain/booking.js';
import { readBooking } from '../../bookings/detail.js';
import { listBookings } from '../../bookings/list.js';
import { accepted, idParams, uuid } from '../../http/input.js';
import { takingTurns } from '../../http/turns.js';
import { changeBooking } from '../../shipping/change-booking.js';
import { changeStatus } from '../../shipping/change-status.js';
import { createBooking, findRequested, refuseRepeat } from '../../shipping/create-booking.js';
import { addNote, withdrawNote } from '../../shipping/notes.js';
import { logStaffAction } from '../logging.js';
import {
  changeBody,
  cancelBody,
  confirmBody,
  eventBody,
  listFilters,
  noteBody,
} from '../shapes/bookings.js';
import {
  response,
  booking,
  conflictResponse,
  deskCounts,
  listedBooking,
  money,
} from '../shapes/responses.js';

const one = response({ booking });
const page = response({
  bookings: z.array(listedBooking),
  next_cursor: z.string().nullable(),
  counts: deskCounts.optional(),
});
const wrongStatus = conflictResponse('invalid_transition or stale, with the current booking', {
  booking,
});
const bookingOrFare = { booking: booking.optional(), price_myr: money.optional() };
const notCreated = conflictResponse(
  'duplicate_request, with the original booking; duplicate_plate; too_many_bookings; or fare_changed, with price_myr',
  bookingOrFare,
);
const notChanged = conflictResponse(
  'stale or invalid_transition, with the current booking; duplicate_plate; too_many_changes; or fare_changed, with price_myr',
  bookingOrFare,
);

const answer = async (db, session, { id }) => ({ booking: await readBooking(db, session, id) });

const logAction = (request, action, more) =>
  logStaffAction(request, action, { booking_id: request.params.id, ...more });

export function bookingEndpoints(app, { db, maxActiveBookings }) {
  const inTurn = takingTurns();

  app.post('/bookings', {
    // It knows a repeat by a unique index instead, so that a confirm stays one statement.
    config: { access: 'customer', once: false },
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
    handler: ({ session, params }) => inTurn(session.user_id, () => answer(db, session, params)),
  });

  app.write('PATCH /bookings/:id', {
    schema: {
      summary: 'Change a booking, keeping its ID',
      params: idParams,
      body: changeBody,
      response: { 200: one, 409: notChanged },
    },
    write: (tx, { session, params, body }) => changeBooking(tx, session, params.id, body),
    answer,
    after: (request) => logAction(request, 'change_booking'),
  });

  app.write('POST /bookings/:id/notes', {
    config: { access: 'staff' },
    schema: {
      summary: "Add a note to a booking's timeline",
      params: idParams,
      body: noteBody,
      response: { 201: one, 409: conflictResponse('too_many_notes') },
    },
    write: (tx, { session, params, body }) => addNote(tx, session, params.id, body),
    answer,
    after: (request) => logAction(request, 'add_note'),
  });

  app.write('POST /bookings/:id/cancel', {
    schema: {
      summary: 'Cancel a booking that is still confirmed',
      params: idParams,
      body: cancelBody,
      response: { 200: one, 409: wrongStatus },
    },
    write(tx, { session, params, body }) {
      const { reason } = accepted(cancelForm, body);
      return changeStatus(tx, session, params.id, {
        status: 'cancelled',
        note: reason,
        revision: body.revision,
      });
    },
    answer,
    after: (request) => logAction(request, 'change_status', { status: 'cancelled' }),
  });

  app.write('POST /bookings/:id/events', {
    config: { access: 'staff' },
    schema: {
      summary: 'Move a booking to its next status',
      params: idParams,
      body: eventBody,
      response: { 201: one, 409: wrongStatus },
    },
    write: (tx, { session, params, body }) =>
      changeStatus(tx, session, params.id, { ...body, ...accepted(statusNoteForm, body) }),
    answer,
    after: (request) => logAction(request, 'change_status', { status: request.body.status }),
  });

  app.write('DELETE /bookings/:id/notes/:sequence', {
    config: { access: 'staff' },
    schema: {
      summary: 'Withdraw a note that the port wrote on an event or an update',
      params: idParams.extend({ sequence: z.coerce.number().int().positive() }),
      response: { 200: one },
    },
    write: (tx, { session, params }) => withdrawNote(tx, session, params.id, params.sequence),
    answer,
    after: (request) => logAction(request, 'withdraw_note'),
  });
}
