import { z } from 'zod';
import { ROUTE_IDS } from '../../../domain/routes.js';
import { MOVE_LIMIT } from '../../../domain/sailing.js';
import { choice, flag, issue, text, uuid } from '../../http/input.js';
import { RECENT_DAYS } from '../../sailings/queries.js';

const date = text.meta({ format: 'date' });
const note = text.nullish().describe('Shown to each customer whose booking this reaches');
const revision = z
  .int(issue('sailingRevision'))
  .optional()
  .describe('The revision of the sailing that the caller saw');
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
  cutoff_on: date.nullish().describe('The last drop-off day; by default the day before it leaves'),
  note,
});

export const sailingChangeBody = z.object({
  vessel: text.optional(),
  departs_on: date.optional(),
  arrives_on: date.optional(),
  cutoff_on: date
    .nullish()
    .describe('Left out, it moves with the departure. Null is the day before'),
  full: flag.optional(),
  note,
  revision,
});

export const removalBody = z.object({ note, revision });

export const reachBody = sailingChangeBody.omit({ revision: true }).extend({
  id: uuid.optional().describe('Left out for a new sailing'),
  remove: flag.optional(),
  route_id: sailingBody.shape.route_id.optional(),
});

export const departBody = z.object({
  booking_ids: bookingIds,
  departs_on: date.optional().describe('The day that it really leaves'),
  arrives_on: date.optional().describe('The day that it is now due'),
  note,
  revision,
});
export const arriveBody = z.object({
  booking_ids: bookingIds.optional().describe('All that are aboard, when left out'),
  arrives_on: date.optional().describe('The day that it really arrives'),
  note,
  revision,
});
