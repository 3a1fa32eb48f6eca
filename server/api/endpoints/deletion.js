import { z } from 'zod';
import { deletionForm } from '../../../domain/account.js';
import { findProfile } from '../../accounts/users.js';
import { response, conflictResponse, deletionRequest, nothing } from '../shapes/responses.js';
import { accountDeleted, notFound } from '../../http/errors.js';
import { accepted, idParams, text } from '../../http/input.js';
import { logStaffAction } from '../logging.js';
import { completeRequest } from '../../deletion/complete.js';
import {
  addRequest,
  findRequest,
  listPendingRequests,
  withdrawRequest,
} from '../../deletion/requests.js';

const one = response({ deletion_request: deletionRequest });

export function deletionEndpoints(app, { db }) {
  async function describe(id) {
    const deletion_request = await findRequest(db, id);
    if (!deletion_request) throw notFound('deletionNotFound');
    return { deletion_request };
  }

  app.post('/deletion-requests', {
    config: { access: 'customer' },
    schema: {
      summary: 'Ask for your data to be deleted; a repeat gets the pending request',
      body: z.object({ reason: text.nullish() }),
      response: { 200: one, 201: one },
    },
    async handler({ session, body }, reply) {
      const { reason } = accepted(deletionForm, body);
      const { request, added } = await addRequest(db, session.user_id, reason);
      reply.code(added ? 201 : 200);
      return { deletion_request: request };
    },
  });

  app.delete('/deletion-requests/:id', {
    config: { access: 'customer' },
    schema: {
      summary: 'Withdraw your pending deletion request',
      params: idParams,
      response: { 204: nothing },
    },
    async handler({ session: { user_id }, params: { id } }, reply) {
      if (!(await withdrawRequest(db, { id, user_id }))) {
        const stillHere = await findProfile(db, { id: user_id });
        throw stillHere ? notFound('deletionNotFound') : accountDeleted();
      }
      reply.code(204);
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

  app.get('/deletion-requests/:id', {
    config: { access: 'staff' },
    schema: {
      summary: 'Read a deletion request; one that was withdrawn is not found',
      params: idParams,
      response: { 200: one },
    },
    handler: ({ params }) => describe(params.id),
  });

  app.post('/deletion-requests/:id/complete', {
    config: { access: 'staff' },
    schema: {
      summary: "Delete the customer's data; a repeat changes nothing",
      params: idParams,
      response: { 200: one, 409: conflictResponse('active_shipment') },
    },
    async handler({ session, params: { id }, log }) {
      const user_id = await completeRequest(db, id);
      if (user_id) {
        logStaffAction(log, session.user_id, 'complete_deletion', {
          deletion_request_id: id,
          user_id,
        });
      }
      const answer = await describe(id);
      await db.eraseDeleted();
      return answer;
    },
  });
}
