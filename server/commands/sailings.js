import { listSailings } from '../sailings/queries.js';
import { printTable } from './table.js';
import { withDatabase } from './with-database.js';

const STATES = { planned: 'planned', departed: 'at sea' };

async function list(db) {
  const rows = (await listSailings(db)).map(
    ({ route_id, departs_on, arrives_on, state, vessel }) => [
      route_id,
      departs_on,
      arrives_on,
      STATES[state],
      vessel,
    ],
  );
  if (rows.length > 0) printTable([['Route', 'Departs', 'Arrives', 'State', 'Vessel'], ...rows]);
  else console.log('No sailing is planned or at sea. Staff add them in the app, under Sailings.');
}

export function addSailingCommands(program) {
  program
    .command('sailings')
    .description('see the timetable')
    .command('list')
    .description('show the sailings that are planned or at sea')
    .action(withDatabase(list));
}
