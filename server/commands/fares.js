import { formatPrice } from '../../domain/money.js';
import { ROUTE_IDS } from '../../domain/routes.js';
import { SIZE_CLASSES } from '../../domain/vehicles.js';
import { listFares, listRoutes, setFare, setRouteOpen, unsetFare } from '../fares/queries.js';
import { OperatorError } from '../operator-error.js';
import * as parse from './arguments.js';
import { printTable } from './table.js';
import { withDatabase } from './with-database.js';

const ROUTE = ['<route>', ROUTE_IDS.join(', '), parse.route];
const SIZE_CLASS = ['<class>', SIZE_CLASSES.join(', '), parse.sizeClass];

async function set(db, route_id, size_class, price_myr) {
  await setFare(db, { route_id, size_class, price_myr });
  console.log(`${route_id} ${size_class} now costs ${formatPrice(price_myr)}.`);
}

async function unset(db, route_id, size_class) {
  await unsetFare(db, { route_id, size_class });
  console.log(`${route_id} ${size_class} has no fare and cannot be booked.`);
}

async function list(db) {
  const fares = await listFares(db);
  const price = (route, sizeClass) =>
    fares.find((fare) => fare.route_id === route && fare.size_class === sizeClass)?.price_myr;
  const rows = (await listRoutes(db)).map(({ id, active }) => [
    active ? id : `${id} (closed)`,
    ...SIZE_CLASSES.map((sizeClass) => price(id, sizeClass) ?? '-'),
  ]);
  printTable([['RM', ...SIZE_CLASSES], ...rows]);
}

const switchRoute = (open) => async (db, route) => {
  if (!(await setRouteOpen(db, route, open))) {
    throw new OperatorError(`The database has no route ${route}, so nothing was changed.`);
  }
  console.log(open ? `${route} is open.` : `${route} is closed. Its existing bookings go on.`);
};

export function addFareCommands(program) {
  const fares = program.command('fares').description('manage the fare table');
  fares
    .command('set')
    .description('set the fare for new bookings')
    .argument(...ROUTE)
    .argument(...SIZE_CLASS)
    .argument('<price>', 'in ringgit, like 1850 or RM1,850.50', parse.price)
    .action(withDatabase(set));
  fares
    .command('unset')
    .description('stop offering a size class on a route')
    .argument(...ROUTE)
    .argument(...SIZE_CLASS)
    .action(withDatabase(unset));
  fares.command('list').description('show fares by route and class').action(withDatabase(list));

  const routes = program.command('routes').description('open or close a route');
  routes
    .command('open')
    .description('take new bookings')
    .argument(...ROUTE)
    .action(withDatabase(switchRoute(true)));
  routes
    .command('close')
    .description('take no new bookings; existing ones go on')
    .argument(...ROUTE)
    .action(withDatabase(switchRoute(false)));
}
