import { z } from 'zod';
import { LANGUAGES } from '../../../domain/language.js';
import { PORT_IDS } from '../../../domain/routes.js';
import { findOperator } from '../../operator/queries.js';
import { response } from '../shapes/responses.js';

const text = z.string();
const someOf = (fields) => response(fields).partial();
const byKey = (keys, shape) => someOf(Object.fromEntries(keys.map((key) => [key, shape])));
const whatToBring = byKey(LANGUAGES, z.array(text));
const closed = z.array(text).describe('When the port is shut: weekdays, Mon to Sun, and dates');

const operator = someOf({
  name: text,
  phone: text,
  email: text,
  ports: byKey(
    PORT_IDS,
    someOf({ terminal: text, address: text, hours: text, closed, phone: text }),
  ),
  dropoff: whatToBring,
  collection: whatToBring,
});

export function operatorEndpoints(app, { db }) {
  app.get('/operator', {
    config: { access: 'public' },
    schema: {
      summary: "Read the operator's contact, its terminals and what to bring",
      response: { 200: response({ operator: operator.nullable() }) },
    },
    handler: async () => ({ operator: await findOperator(db) }),
  });
}
