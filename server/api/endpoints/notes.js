import { z } from 'zod';
import { readBooking } from '../../bookings/detail.js';
import { idParams } from '../../http/input.js';
import { withdrawNote } from '../../shipping/notes.js';
import { logStaffAction } from '../logging.js';
import { booking, response } from '../shapes/responses.js';

export function noteEndpoints(app) {
  app.write('DELETE /bookings/:id/notes/:sequence', {
    config: { access: 'staff' },
    schema: {
      summary: 'Withdraw a note that the port wrote on an event or an update',
      params: idParams.extend({ sequence: z.coerce.number().int().positive() }),
      response: { 200: response({ booking }) },
    },
    write: (tx, { session, params }) => withdrawNote(tx, session, params.id, params.sequence),
    answer: async (db, session, { id }) => ({ booking: await readBooking(db, session, id) }),
    after: (request) => logStaffAction(request, 'withdraw_note', { booking_id: request.params.id }),
  });
}
