import { z } from 'zod';
import { DESK_LISTS } from '../../../domain/desk-lists.js';
import { LANGUAGES } from '../../../domain/language.js';
import { ROUTE_IDS } from '../../../domain/routes.js';
import { SAILING_STATES } from '../../../domain/sailing.js';
import { CAUSES } from '../../../domain/ship-change.js';
import { STATUSES } from '../../../domain/status.js';
import { TAKERS, UPDATE_KINDS } from '../../../domain/timeline.js';
import { SIZE_CLASSES, VEHICLE_TYPES } from '../../../domain/vehicles.js';
import { VEHICLE } from '../../shipping/vehicles.js';

// What the API answers with. These shapes make the OpenAPI document, and the tests hold every
// answer to them; they are not applied while serving.

const record = (id, fields) => z.strictObject(fields).meta({ id });
const id = z.guid();
const text = z.string();
const instant = z.iso.datetime();
const routeId = z.enum(ROUTE_IDS);
const status = z.enum(STATUSES);
const sizeClass = z.enum(SIZE_CLASSES);

export const money = z.string().regex(/^\d+\.\d\d$/);
export const response = z.strictObject;
export const nothing = z.undefined().describe('No content');

export const profile = record('Profile', {
  id,
  full_name: text,
  phone: text,
  email: text,
  role: z.enum(['customer', 'staff']),
  created_at: instant,
  language: z.enum(LANGUAGES).describe('Of all mail'),
  mail_updates: z.boolean(),
});

export const signedIn = response({ token: text, profile });

export const route = record('Route', {
  id: routeId,
  origin_port: text,
  destination_port: text,
  active: z.boolean(),
});

export const fare = record('Fare', { route_id: routeId, size_class: sizeClass, price_myr: money });

export const sailing = record('Sailing', {
  id,
  route_id: routeId,
  vessel: text,
  departs_on: z.iso.date(),
  arrives_on: z.iso.date(),
  cutoff_on: z.iso.date().describe('The last drop-off day'),
  full: z.boolean().describe('It keeps the bookings that it has, and takes no others'),
  state: z.enum(SAILING_STATES),
  revision: z.int().min(1).describe('Rises with each change'),
  previous_departs_on: z.iso.date().nullable().describe('What it was before its last change'),
  previous_arrives_on: z.iso.date().nullable().describe('What it was before its last change'),
});

export const listedSailing = record('ListedSailing', {
  ...sailing.shape,
  waiting: z.int().min(0).optional().describe('With arrived=recent: how many bookings expect it'),
  aboard: z.int().min(0).optional().describe('With arrived=recent: how many are Dispatched on it'),
});

export const listedBooking = record('ListedBooking', {
  id,
  booking_code: z.string().regex(/^RR[0-9A-HJKMNP-TV-Z]{8}$/),
  user_id: id,
  route_id: routeId,
  vehicle_type: z.enum(VEHICLE_TYPES),
  size_class: sizeClass,
  plate: text,
  make: text,
  model: text,
  colour: text,
  note: text.nullable(),
  dropoff_date: z.iso.date(),
  quoted_price_myr: money,
  status,
  cancelled_reason: text.nullable(),
  collector_name: text.nullable(),
  collector_phone: text.nullable(),
  revision: z.int().min(1).describe('The sequence of the newest event or update'),
  created_at: instant,
  updated_at: instant,
  sailing: sailing.nullable(),
  expected_sailing: sailing.nullable().describe('What a Confirmed or Received booking waits for'),
  previous_arrives_on: z.iso
    .date()
    .nullable()
    .describe('The arrival date that this booking was given before its present one'),
  customer: response({ full_name: text, phone: text }).optional().describe('For staff only'),
});

const entry = {
  id,
  sequence: z.int().min(1).describe('Events and updates share one count'),
  note: text.nullable(),
  actor_id: id.nullable(),
  actor_name: text.nullable().optional().describe("For staff only: the clerk's name"),
  created_at: instant,
};

const event = record('StatusEvent', {
  ...entry,
  status,
  collected_by: z.enum(TAKERS).nullable().describe('With collected: who took the vehicle'),
  collector_name: text.nullable().describe('With a collector: their name at that moment'),
});

const update = record('Update', {
  ...entry,
  kind: z.enum(UPDATE_KINDS),
  changes: z.record(text, response({ from: text.nullable(), to: text.nullable() })),
  cause: z.enum(CAUSES).nullable().describe('Why the ship or its dates changed'),
  entered_by: text
    .nullable()
    .optional()
    .describe('For staff only, with undone: the clerk who had entered the status'),
});

export const booking = record('Booking', {
  ...listedBooking.shape,
  customer: response({ full_name: text, phone: text, email: text })
    .optional()
    .describe('For staff only'),
  events: z.array(event).min(1).describe('Oldest first'),
  updates: z.array(update).describe('Oldest first'),
});

export const vehicle = record('Vehicle', {
  ...Object.fromEntries([...VEHICLE, 'customer'].map((name) => [name, listedBooking.shape[name]])),
  expected_sailing_id: id.nullable(),
});

export const deskCounts = record(
  'DeskCounts',
  Object.fromEntries(DESK_LISTS.map((list) => [list, z.int().min(0)])),
);

export const deletionRequest = record('DeletionRequest', {
  id,
  reason: text.nullable(),
  state: z.enum(['pending', 'done']),
  created_at: instant,
  has_active_shipment: z.boolean(),
  customer: response({ full_name: text, phone: text, email: text })
    .optional()
    .describe('In the staff list only'),
});

export const failure = record('Failure', {
  error: response({ code: text, message: text, fields: z.record(text, text).optional() }),
  account_deleted: z.literal(true).optional().describe('With a 401, if the account has gone'),
});

/** A 409 that lists its codes and what they send beside `error`. */
export const conflictResponse = (codes, extra = {}) =>
  response({ ...failure.shape, ...extra }).describe(codes);

export const abandoned = record('Abandoned', {
  error: response({ code: z.literal('abandoned'), message: text }),
});
