import { z } from 'zod';
import { PORT_IDS } from '../../../domain/routes.js';
import { countDeskLists } from '../../bookings/desk-lists.js';
import { choice } from '../../http/input.js';
import { deskCounts, response } from '../shapes/responses.js';

export function deskEndpoints(app, { db }) {
  app.get('/desk', {
    config: { access: 'staff' },
    schema: {
      summary: "Count a port's four lists",
      querystring: z.object({ port: choice(PORT_IDS) }),
      response: { 200: response({ counts: deskCounts }) },
    },
    handler: async ({ query }) => ({ counts: await countDeskLists(db, query.port) }),
  });
}
