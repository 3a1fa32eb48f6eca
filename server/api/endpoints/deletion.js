import { z } from 'zod';
import { deletionForm, MOST_ACCOUNT_IDS } from '../../../domain/account.js';
import { findRemoved } from '../../accounts/removed.js';
import { findProfile } from '../../accounts/users.js';
import { completeRequest } from '../../deletion/complete.js';
import {
  addRequest,
  findRequest,
  listPendingRequests,
  withdrawRequest,
} from '../../deletion/requests.js';
import { accountDeleted, notFound } from '../../http/errors.js';
import { accepted, idParams, issue, text, uuid } from '../../http/input.js';
import { logStaffAction } from '../logging.js';
import { response, conflictResponse, deletionRequest, nothing } from '../shapes/responses.js';

const one = response({ deletion_request: deletionRequest });
const idsIssue = issue('accountIds', { most: MOST_ACCOUNT_IDS });

async function answer(db, session, { id }) {
  const deletion_request = await findRequest(db, id);
  if (!deletion_request) throw notFound('deletionNotFound');
  return { deletion_request };
}

export function deletionEndpoints(app, { db }) {
  app.write('POST /deletion-requests', {
    config: { access: 'customer' },
    schema: {
      summary: 'Ask for your data to be deleted; a repeat gets the pending request',
      body: z.object({ reason: text.nullish() }),
      response: { 200: one, 201: one },
    },
    write: (tx, { session, body }) =>
      addRequest(tx, session.user_id, accepted(deletionForm, body).reason),
    keep: ({ id, added }) => ({ id, httpStatus: added ? 201 : 200 }),
    answer,
  });

  app.write('DELETE /deletion-requests/:id', {
    config: { access: 'customer' },
    schema: {
      summary: 'Withdraw your pending deletion request',
      params: idParams,
      response: { 204: nothing },
    },
    async write(tx, { session: { user_id }, params: { id } }) {
      if (await withdrawRequest(tx, { id, user_id })) return;
      const stillHere = await findProfile(tx, { id: user_id });
      throw stillHere ? notFound('deletionNotFound') : accountDeleted();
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
    handler: ({ session, params }) => answer(db, session, params),
  });

  app.write('POST /deletion-requests/:id/complete', {
    config: { access: 'staff' },
    schema: {
      summary: "Delete the customer's data; a repeat changes nothing",
      params: idParams,
      response: { 200: one, 409: conflictResponse('active_shipment') },
    },
    write: (tx, { params }) => completeRequest(tx, params.id),
    answer,
    async after(request, user_id) {
      const ids = { deletion_request_id: request.params.id, user_id };
      if (user_id) logStaffAction(request, 'complete_deletion', ids);
      await db.eraseDeleted();
    },
  });

  app.post('/accounts/removed', {
    // A device whose session has ended asks too. An id cannot be guessed, and names nobody.
    config: { access: 'public' },
    schema: {
      summary: 'Find out which of some accounts have been removed, to clear copies of their data',
      body: z.object({ ids: z.array(uuid, idsIssue).max(MOST_ACCOUNT_IDS, idsIssue) }),
      response: { 200: response({ removed: z.array(z.guid()) }) },
    },
    handler: async ({ body }) => ({ removed: await findRemoved(db, body.ids) }),
  });
}
