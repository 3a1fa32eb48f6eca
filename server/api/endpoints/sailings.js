import { z } from 'zod';
import { statusNoteForm } from '../../../domain/booking.js';
import { catalogueOf } from '../../../domain/language.js';
import { SKIP_REASONS } from '../../../domain/sailing.js';
import { forbidden, unauthenticated } from '../../http/errors.js';
import { accepted, idParams } from '../../http/input.js';
import { languageOf } from '../../http/language.js';
import { listSailings, listWithRecent, readSailing } from '../../sailings/queries.js';
import {
  addSailing,
  changeSailing,
  removeSailing,
  sailingReach,
} from '../../shipping/change-sailing.js';
import { manifestCsv } from '../../shipping/manifest.js';
import { arrive, depart } from '../../shipping/move-sailing.js';
import { listAboard, listDue, listYard } from '../../shipping/vehicles.js';
import { logStaffAction } from '../logging.js';
import {
  conflictResponse,
  listedSailing,
  nothing,
  response,
  sailing,
  vehicle,
} from '../shapes/responses.js';
import {
  arriveBody,
  departBody,
  reachBody,
  removalBody,
  sailingBody,
  sailingFilters,
  sailingChangeBody,
} from '../shapes/sailings.js';

/** Room for the ids of a full ship. */
const MOVE_BYTES = 128 * 1024;

const config = { access: 'staff' };
const one = response({ sailing });
const wrongState = conflictResponse('invalid_transition or stale, with the current sailing', {
  sailing,
});
const stale = conflictResponse('stale, with the current sailing', { sailing });
const vehicles = z.array(vehicle);
const moveResult = response({
  sailing,
  moved: z.array(z.guid()),
  skipped: z.array(response({ id: z.guid(), reason: z.enum(SKIP_REASONS) })),
});

const answer = async (db, session, { id, ...move }) => ({
  sailing: await readSailing(db, id),
  ...move,
});

const logAction = (request, action, more) =>
  logStaffAction(request, action, { sailing_id: request.params.id, ...more });

export function sailingEndpoints(app, { db }) {
  app.get('/sailings', {
    config: { access: 'public' },
    schema: {
      summary: 'List the sailings that are planned or at sea, by departure date',
      querystring: sailingFilters,
      response: { 200: response({ sailings: z.array(listedSailing) }) },
    },
    async handler({ session, query }) {
      if (!query.arrived) return { sailings: await listSailings(db) };
      if (session?.role !== 'staff') throw session ? forbidden('staff') : unauthenticated();
      return { sailings: await listWithRecent(db) };
    },
  });

  app.write('POST /sailings', {
    config,
    schema: { summary: 'Add a sailing', body: sailingBody, response: { 201: one } },
    write: (tx, { session, body }) => addSailing(tx, session, body),
    keep: ({ id }) => ({ id }),
    answer,
    after: (request, { id }) => logAction(request, 'add_sailing', { sailing_id: id }),
  });

  app.post('/sailings/reach', {
    config: { ...config, once: false },
    schema: {
      summary: 'Count who would be told if a sailing were added, changed or removed',
      body: reachBody,
      response: { 200: response({ customers: z.int(), bookings: z.int() }), 409: wrongState },
    },
    handler: ({ body }) => sailingReach(db, body),
  });

  app.write('PATCH /sailings/:id', {
    config,
    schema: {
      summary: 'Change a sailing, and tell each booking that this bears on',
      params: idParams,
      body: sailingChangeBody,
      response: { 200: one, 409: stale },
    },
    write: (tx, { session, params, body }) => changeSailing(tx, session, params.id, body),
    answer,
    after: (request) => logAction(request, 'change_sailing'),
  });

  app.write('DELETE /sailings/:id', {
    config,
    schema: {
      summary: 'Remove a sailing that is still planned and has no vehicles aboard',
      params: idParams,
      body: removalBody,
      response: { 204: nothing, 409: wrongState },
    },
    write: (tx, { session, params, body }) => removeSailing(tx, session, params.id, body),
    after: (request) => logAction(request, 'remove_sailing'),
  });

  for (const [name, moveSailing, body, summary] of [
    ['depart', depart, departBody, 'Dispatch received vehicles on a sailing'],
    ['arrive', arrive, arriveBody, 'Mark a sailing and its vehicles as arrived'],
  ]) {
    app.write(`POST /sailings/:id/${name}`, {
      config,
      bodyLimit: MOVE_BYTES,
      schema: { summary, params: idParams, body, response: { 200: moveResult, 409: wrongState } },
      write: (tx, { session, params, body }) =>
        moveSailing(tx, session, params.id, { ...body, ...accepted(statusNoteForm, body) }),
      keep: ({ moved, skipped }) => ({ moved, skipped }),
      answer,
      after: (request, { moved }) => logAction(request, `${name}_sailing`, { moved: moved.length }),
    });
  }

  app.get('/sailings/:id/vehicles', {
    config,
    schema: {
      summary: "List the vehicles due for a sailing, those in its route's yard, and those aboard",
      params: idParams,
      response: { 200: response({ sailing, due: vehicles, yard: vehicles, aboard: vehicles }) },
    },
    async handler({ params }) {
      const found = await readSailing(db, params.id);
      const due = await listDue(db, found);
      const [yard, aboard] = [await listYard(db, found), await listAboard(db, found)];
      // A vehicle that moves on between the reads is in two of them.
      const without = (list, later) => {
        const ids = new Set(later.map(({ id }) => id));
        return list.filter(({ id }) => !ids.has(id));
      };
      return {
        sailing: found,
        due: without(due, [...yard, ...aboard]),
        yard: without(yard, aboard),
        aboard,
      };
    },
  });

  app.get('/sailings/:id/manifest', {
    config,
    schema: {
      summary: 'Download the vehicles that sailed on a sailing, as CSV',
      params: idParams,
      produces: ['text/csv'],
      response: { 200: z.string() },
    },
    async handler(request, reply) {
      const found = await readSailing(db, request.params.id);
      const csv = manifestCsv(catalogueOf(languageOf(request)), await listAboard(db, found));
      const name = `manifest-${found.route_id}-${found.departs_on}.csv`;
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}"`);
      return csv;
    },
  });
}
