import { z } from 'zod';
import { deletionForm } from '../../domain/account.js';
import { response, conflictResponse, deletionRequest } from '../http/responses.js';
import { notFound, unauthenticated } from '../http/errors.js';
import { accepted, idParams, text } from '../http/input.js';
import { logStaffAction } from '../http/logging.js';
import { completeRequest } from './complete.js';
import { addRequest, findPendingRequest, findRequest, listPendingRequests } from './requests.js';

const one = response({ deletion_request: deletionRequest });

export function deletionEndpoints(app, { db }) {
  app.post('/deletion-requests', {
    config: { access: 'customer' },
    schema: {
      summary: 'Ask for your data to be deleted; a repeat gets the pending request',
      body: z.object({ reason: text.nullish() }),
      response: { 200: one, 201: one },
    },
    async handler({ session, body }, reply) {
      const added = await addRequest(db, session.user_id, accepted(deletionForm, body).reason);
      const deletion_request = await findPendingRequest(db, session.user_id);
      if (!deletion_request) throw unauthenticated();
      reply.code(added ? 201 : 200);
      return { deletion_request };
    },
  });

  app.get('/deletion-requests', {
    config: { access: 'staff' },
    schema: {
      summary: 'List pending deletion requests, oldest first',
      response: { 200: response({ deletion_requests: z.array(deletionRequest) }) },
    },
    handler: async () => ({ deletion_requests: await listPendingRequests(db) }),
  });

  app.post('/deletion-requests/:id/complete', {
    config: { access: 'staff' },
    schema: {
      summary: "Delete the customer's data; a repeat changes nothing",
      params: idParams,
      response: { 200: one, 409: conflictResponse('active_shipment') },
    },
    async handler({ session, params: { id }, log }) {
      if (await completeRequest(db, id)) {
        logStaffAction(log, session.user_id, 'complete_deletion', { deletion_request_id: id });
      }
      const deletion_request = await findRequest(db, id);
      if (!deletion_request) throw notFound('deletionNotFound');
      await db.eraseDeleted();
      return { deletion_request };
    },
  });
}
