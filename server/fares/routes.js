import { z } from 'zod';
import { answer, fare, route } from '../http/answers.js';
import { listFares, listRoutes } from './queries.js';

export function fareRoutes(app, { db }) {
  app.get('/routes', {
    schema: {
      summary: 'List the four routes, closed ones included',
      response: { 200: answer({ routes: z.array(route) }) },
    },
    handler: async () => ({ routes: await listRoutes(db) }),
  });

  app.get('/fares', {
    schema: {
      summary: 'List the fares that are set',
      response: { 200: answer({ fares: z.array(fare) }) },
    },
    handler: async () => ({ fares: await listFares(db) }),
  });
}
