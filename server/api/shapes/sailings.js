import { z } from 'zod';
import { ROUTE_IDS } from '../../../domain/routes.js';
import { MOVE_LIMIT } from '../../../domain/sailing.js';
import { choice, issue, text, uuid } from '../../http/input.js';
import { RECENT_DAYS } from '../../sailings/queries.js';

const date = text.meta({ format: 'date' });
const note = text.nullish().describe('Shown to each customer whose booking this reaches');
const bookingIds = z
  .array(uuid, issue('notIdList'))
  .max(MOVE_LIMIT, issue('tooManyIds', { most: MOVE_LIMIT }));

export const sailingFilters = z.object({
  arrived: choice(['recent'])
    .optional()
    .describe(
      `For staff: adds those that arrived in the last ${RECENT_DAYS} days or still have vehicles aboard`,
    ),
});

export const sailingBody = z.object({
  route_id: text.meta({ enum: ROUTE_IDS }),
  vessel: text,
  departs_on: date,
  arrives_on: date,
});

export const sailingChangeBody = z.object({
  vessel: text.optional(),
  departs_on: date.optional(),
  arrives_on: date.optional(),
  note,
});

export const departBody = z.object({ booking_ids: bookingIds, note });
export const arriveBody = z.object({
  booking_ids: bookingIds.optional().describe('All that are aboard, when left out'),
  note,
});
