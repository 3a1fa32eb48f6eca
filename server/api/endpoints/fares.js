import { z } from 'zod';
import { listFares, listRoutes } from '../../fares/queries.js';
import { response, fare, route } from '../shapes/responses.js';

export function fareEndpoints(app, { db }) {
  app.get('/routes', {
    config: { access: 'public' },
    schema: {
      summary: 'List the four routes, closed ones included',
      response: { 200: response({ routes: z.array(route) }) },
    },
    handler: async () => ({ routes: await listRoutes(db) }),
  });

  app.get('/fares', {
    config: { access: 'public' },
    schema: {
      summary: 'List the fares that are set',
      response: { 200: response({ fares: z.array(fare) }) },
    },
    handler: async () => ({ fares: await listFares(db) }),
  });
}
