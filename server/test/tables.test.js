// Each booking field, timeline kind and port, against every table that must know it.
// docs/architecture.md says how to add one.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { CHANGEABLE_FIELDS, changeForm } from '../../domain/booking-change.js';
import { bookingForm } from '../../domain/booking.js';
import { DESK_LISTS } from '../../domain/desk-lists.js';
import { catalogueOf, LANGUAGES } from '../../domain/language.js';
import { PORT_IDS, ROUTE_IDS } from '../../domain/routes.js';
import { SAILING_FIELDS, SAILING_STATES } from '../../domain/sailing.js';
import { ACTIVE_STATUSES, STATUSES } from '../../domain/status.js';
import { UPDATE_KINDS, wordChanges, wordEntry } from '../../domain/timeline.js';
import { SIZE_CLASSES, VEHICLE_TYPES } from '../../domain/vehicles.js';
import { changeBody, confirmBody } from '../api/shapes/bookings.js';
import * as responses from '../api/shapes/responses.js';
import { sailingBody, sailingChangeBody } from '../api/shapes/sailings.js';
import { BOOKING } from '../bookings/columns.js';
import { kyselyOf } from '../db/bare.js';
import { openDatabase } from '../db/open.js';
import { listFares } from '../fares/queries.js';
import { setSampleFares } from '../fares/samples.js';
import { SAMPLE_OPERATOR } from '../operator/samples.js';
import { TEMPLATE } from '../operator/template.js';
import { listSailings, SAILING } from '../sailings/queries.js';
import { topUpSampleSailings } from '../shipping/sample-sailings.js';
import { newDatabase, rowsOf } from './support/databases.js';
import { runCli } from './support/processes.js';

const db = await openDatabase(await newDatabase());
after(() => db.close());

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');
// The app's package is not one of ES modules, so Node is given the file's text.
const symbols = await import(
  `data:text/javascript,${encodeURIComponent(read('../../app/src/styles/symbols.js'))}`
);

/** Each of `tables` is a list, or an object with a key for each name. */
function assertKnown(names, tables) {
  const gaps = Object.entries(tables).flatMap(([label, table]) => {
    const known = Array.isArray(table) ? table : Object.keys(table);
    return names.filter((name) => !known.includes(name)).map((name) => `${label} lacks ${name}`);
  });
  assert.deepEqual(gaps, []);
}

const inEachLanguage = (label, tableIn) =>
  Object.fromEntries(LANGUAGES.map((code) => [`${label} (${code})`, tableIn(catalogueOf(code))]));

const tables = await kyselyOf(db).introspection.getTables();
const columnsOf = (table) =>
  tables.find(({ name }) => name === table).columns.map(({ name }) => name);

// The API and the timeline show the sailing itself in place of its id.
const CHANGED_FIELDS = CHANGEABLE_FIELDS.filter((field) => field !== 'sailing_id');

test('every booking field is stored, and is in the requests and the answers', () => {
  assertKnown(Object.keys(bookingForm), { confirmBody: confirmBody.shape });
  assertKnown(CHANGEABLE_FIELDS, { changeBody: changeBody.shape });
  assertKnown([...new Set([...Object.keys(bookingForm), ...CHANGED_FIELDS, ...BOOKING])], {
    'the bookings table': columnsOf('bookings'),
    'BOOKING in columns.js': BOOKING,
    'listedBooking in responses.js': responses.listedBooking.shape,
  });
});

test('every field that a request can give has a rule', () => {
  const fieldsOf = (body) =>
    Object.keys(body.shape).filter((name) => !/^(request_id|revision|expected_)/.test(name));
  assertKnown(fieldsOf(confirmBody), { bookingForm });
  // A change of these two is refused, since it needs a new booking.
  assertKnown(fieldsOf(changeBody), {
    'WHO_MAY in booking-change.js': [...CHANGEABLE_FIELDS, 'route_id', 'vehicle_type'],
  });
  for (const [field, rule] of Object.entries(changeForm({ vehicle_type: 'car' }))) {
    assert.doesNotThrow(() => rule('x', { [field]: 'x' }), `RULES lacks ${field}`);
  }
});

test('every field of a sailing is stored, and is in the requests and the answers', () => {
  assertKnown(SAILING_FIELDS, {
    'the sailings table': columnsOf('sailings'),
    'SAILING in queries.js': SAILING,
    sailingBody: sailingBody.shape,
    sailingChangeBody: sailingChangeBody.shape,
    'sailing in responses.js': responses.sailing.shape,
  });
});

test('the timeline has a line for every field that can change', () => {
  const fields = [...CHANGED_FIELDS, ...SAILING_FIELDS, 'quoted_price_myr'];
  assertKnown(
    fields,
    inEachLanguage('timeline.fields', (text) => text.timeline.fields),
  );
  const samples = { size_class: 'sedan', collector_phone: '+60123456789' };
  const hasLine = (field) =>
    wordChanges(catalogueOf('en'), { [field]: { to: samples[field] ?? '2027' } }).length;
  assertKnown(fields, { 'FORMATS in timeline.js': fields.filter(hasLine) });
});

test('every kind of update has a title, a look and a place in the answers', () => {
  const hasTitle = (text) => (kind) =>
    wordEntry(text, { kind, changes: {} }).title !== text.timeline.titles.other;
  assertKnown(UPDATE_KINDS, {
    ...inEachLanguage('wordEntry', (text) => UPDATE_KINDS.filter(hasTitle(text))),
    'updateLooks in symbols.js': symbols.updateLooks,
    'update in responses.js': responses.booking.shape.updates.element.shape.kind.options,
  });
});

test('the kinds of update that the server writes are those that the timeline knows', () => {
  const written = readdirSync(new URL('..', import.meta.url), { recursive: true })
    .filter((file) => /^(shipping|repairs)\W.*\.js$/.test(file))
    .flatMap((file) => [...read(`../${file}`).matchAll(/kind: '(\w+)'/g)])
    .map(([, kind]) => kind);
  assert.deepEqual(new Set(written), new Set(UPDATE_KINDS));
});

test("every port has its names, and a place in the operator's file", () => {
  assertKnown(PORT_IDS, {
    ...inEachLanguage('ports', (text) => text.ports),
    ...inEachLanguage('queue.towns', (text) => text.queue.towns),
    "the comment in the operator's template": TEMPLATE.match(/\w+(?= is )/g),
    'the sample operator': SAMPLE_OPERATOR.ports,
  });
});

test('every route is in the database, with sample fares and sailings', async () => {
  assertKnown(ROUTE_IDS, { 'the routes table': (await rowsOf(db, 'routes')).map(({ id }) => id) });
  await setSampleFares(db);
  assertKnown(ROUTE_IDS, {
    'the sample fares': (await listFares(db)).map((fare) => fare.route_id),
  });
  await topUpSampleSailings(db);
  const sailed = (await listSailings(db)).map((sailing) => sailing.route_id);
  assertKnown(ROUTE_IDS, { 'the sample sailings': sailed });
});

test('a route that the database lacks is not said to be open', async () => {
  const DATABASE_URL = await newDatabase();
  const lacking = await openDatabase(DATABASE_URL);
  await kyselyOf(lacking).deleteFrom('routes').where('id', '=', 'KLG-KCH').execute();
  await lacking.close();
  const { code, stdout, stderr } = await runCli(['routes', 'open', 'KLG-KCH'], { DATABASE_URL });
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, /The database has no route KLG-KCH/);
});

test("every status, state, type, class and desk's list has its words and its look", () => {
  assertKnown(STATUSES, {
    ...inEachLanguage('statuses', (text) => text.statuses),
    statusLooks: symbols.statusLooks,
  });
  assertKnown(
    ACTIVE_STATUSES,
    inEachLanguage('detail.next', (text) => text.detail.next),
  );
  assertKnown(SAILING_STATES, {
    ...inEachLanguage('sailings.states', (text) => text.sailings.states),
    sailingLooks: symbols.sailingLooks,
  });
  assertKnown(VEHICLE_TYPES, {
    ...inEachLanguage('vehicleTypes', (text) => text.vehicleTypes),
    vehicleIcons: symbols.vehicleIcons,
  });
  assertKnown(SIZE_CLASSES, {
    ...inEachLanguage('sizeClasses', (text) => text.sizeClasses),
    ...inEachLanguage('size.rules', (text) => text.size.rules),
  });
  assertKnown(DESK_LISTS, {
    ...inEachLanguage('queue.lists', (text) => text.queue.lists),
    'deskCounts in responses.js': responses.deskCounts.shape,
  });
});
