import { z } from 'zod';
import { DESK_LISTS } from '../../../domain/desk-lists.js';
import { PORT_IDS, ROUTE_IDS } from '../../../domain/routes.js';
import { STATUSES } from '../../../domain/status.js';
import { TAKERS } from '../../../domain/timeline.js';
import { SIZE_CLASSES, VEHICLE_TYPES } from '../../../domain/vehicles.js';
import { PAGE, STATUS_FILTERS } from '../../bookings/list.js';
import { choice, issue, text, uuid } from '../../http/input.js';

const LIMIT_MESSAGE = issue('pageSize', { most: PAGE.most });
const revision = z
  .int(issue('revision'))
  .describe('The revision of the booking that the caller saw');
const expectedPrice = text.nullish().describe('The fare that the caller saw, like "1850.00"');

// The choices are only documented here: a repeated request is answered whatever it now holds.
export const confirmBody = z.object({
  request_id: uuid.describe('Made by the client, and the same for every retry of one booking'),
  route_id: text.meta({ enum: ROUTE_IDS }),
  vehicle_type: text.meta({ enum: VEHICLE_TYPES }),
  size_class: text.meta({ enum: SIZE_CLASSES }),
  plate: text,
  make: text,
  model: text,
  colour: text,
  note: text.nullish(),
  dropoff_date: text.meta({ format: 'date' }),
  expected_price_myr: expectedPrice,
});

export const changeBody = confirmBody
  .omit({ request_id: true })
  .partial()
  .extend({
    revision,
    collector_name: text.nullish().describe('Null, with collector_phone, removes the collector'),
    collector_phone: text.nullish(),
    sailing_id: uuid.optional(),
  });

/** `?status=&q=` filters nothing. */
const orBlank = (shape) => z.preprocess((value) => (value === '' ? undefined : value), shape);

export const listFilters = z.object({
  status: orBlank(choice(Object.keys(STATUS_FILTERS)).optional()),
  route: orBlank(choice(ROUTE_IDS).optional()),
  q: text.optional().describe('Part of a booking code or plate'),
  search: text.optional().describe("The same, or for staff also a customer's name or number"),
  customer: text
    .optional()
    .describe("For staff: part of a customer's name, or their mobile number"),
  port: orBlank(choice(PORT_IDS).optional()).describe('For staff, with list'),
  list: orBlank(choice(DESK_LISTS).optional()).describe("For staff: one of the port's lists"),
  counts: orBlank(choice(PORT_IDS).optional()).describe("For staff: adds this port's counts"),
  limit: orBlank(
    z.coerce
      .number(LIMIT_MESSAGE)
      .int(LIMIT_MESSAGE)
      .min(1, LIMIT_MESSAGE)
      .max(PAGE.most, LIMIT_MESSAGE)
      .default(PAGE.usual),
  ),
  cursor: text.optional().describe('The next_cursor of the page before'),
});

export const cancelBody = z.object({ reason: text.nullish(), revision: revision.optional() });
export const eventBody = z.object({
  status: choice(STATUSES),
  note: text.nullish(),
  sailing_id: uuid.nullish().describe('With dispatched: the ship that it leaves on'),
  collected_by: choice(TAKERS).nullish().describe('With collected: who takes the vehicle'),
  revision: revision.optional(),
});
export const noteBody = z.object({ request_id: uuid, note: text });
