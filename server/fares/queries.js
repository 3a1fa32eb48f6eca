import { sql } from 'kysely';
import { catalogueOf, DEFAULT_LANGUAGE } from '../../domain/language.js';
import { ROUTE_IDS } from '../../domain/routes.js';
import { SIZE_CLASSES } from '../../domain/vehicles.js';
import { query, queryOne, slotsFor } from '../db/query.js';

const FARE = ['route_id', 'size_class', 'price_myr'];

const selectRoutes = query((qb) => qb.selectFrom('routes').select(['id', 'active']));
const updateRoute = queryOne((qb, $) =>
  qb.updateTable('routes').set({ active: $.active }).where('id', '=', $.id).returning('id'),
);
const selectFares = query((qb) => qb.selectFrom('fares').select(FARE));

export async function listRoutes(db) {
  const rows = await selectRoutes(db);
  const isOpen = (id) => rows.some((row) => row.id === id && row.active);
  const { origin, destination } = catalogueOf(DEFAULT_LANGUAGE);
  return ROUTE_IDS.map((id) => ({
    id,
    origin_port: origin(id),
    destination_port: destination(id),
    active: isOpen(id),
  }));
}

/** Resolves to undefined if the database has no such route. */
export const setRouteOpen = (db, id, open) => updateRoute(db, { id, active: Number(open) });

const rank = ({ route_id, size_class }) =>
  ROUTE_IDS.indexOf(route_id) * SIZE_CLASSES.length + SIZE_CLASSES.indexOf(size_class);

export const listFares = async (db) => (await selectFares(db)).sort((a, b) => rank(a) - rank(b));

export const setFare = query((qb, $) =>
  qb
    .insertInto('fares')
    .values(slotsFor(FARE))
    .onConflict((conflict) =>
      conflict.columns(['route_id', 'size_class']).doUpdateSet({ price_myr: $.price_myr }),
    ),
);

export const unsetFare = query((qb, $) =>
  qb.deleteFrom('fares').where('route_id', '=', $.route_id).where('size_class', '=', $.size_class),
);

/** The start of a query for the fare on offer: one that is set, on a route that is open. */
export const offeredFare = (qb, $) =>
  qb
    .selectFrom('fares')
    .innerJoin('routes', 'routes.id', 'fares.route_id')
    .where('fares.route_id', '=', $.route_id)
    .where('fares.size_class', '=', $.size_class)
    .where('routes.active', '=', sql.lit(1));

export const findOfferedFare = queryOne((qb, $) => offeredFare(qb, $).select('price_myr'));
