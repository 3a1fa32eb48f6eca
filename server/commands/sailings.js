import { catalogueOf } from '../../domain/language.js';
import { MOVES, undoMove } from '../repairs/undo-move.js';
import { listWithRecent, RECENT_DAYS } from '../sailings/queries.js';
import * as parse from './arguments.js';
import { printTable } from './table.js';
import { withDatabase } from './with-database.js';

const text = catalogueOf('en');

const STATES = { planned: 'planned', departed: 'at sea', arrived: 'arrived' };
const VEHICLES_NOW = { departure: 'received_at_port', arrival: 'dispatched' };

async function list(db) {
  const rows = (await listWithRecent(db)).map(
    ({ id, route_id, departs_on, arrives_on, state, vessel }) => [
      route_id,
      departs_on,
      arrives_on,
      STATES[state],
      vessel,
      id,
    ],
  );
  if (rows.length > 0)
    printTable([['Route', 'Departs', 'Arrives', 'State', 'Vessel', 'ID'], ...rows]);
  else console.log('No sailing is planned or at sea. Staff add them in the app, under Sailings.');
}

async function undo(db, id, options) {
  const { move, sailing, vehicles } = await db.transaction((tx) => undoMove(tx, id, options));
  const { vessel, route_id, state, departs_on, arrives_on } = sailing;
  console.log(
    `Undid the ${move} of ${vessel} (${route_id}). It is ${STATES[state]} again, from ${text.date(departs_on)} to ${text.date(arrives_on)}.`,
  );
  console.log(
    `${vehicles === 1 ? '1 vehicle is' : `${vehicles} vehicles are`} ${text.statuses[VEHICLES_NOW[move]]} again. Everyone whose status or date changed is told, with your reason.`,
  );
}

export function addSailingCommands(program) {
  const sailings = program.command('sailings').description('see and repair sailings');
  sailings
    .command('list')
    .description(
      `show the sailings that are planned, at sea, or arrived in the last ${RECENT_DAYS} days`,
    )
    .action(withDatabase(list));
  sailings
    .command('undo')
    .description("undo a ship's departure or arrival, with the vehicles that it moved")
    .argument('<sailing-id>', 'from "sailings list"', parse.sailingId)
    .requiredOption('--reason <text>', 'why; the customers read it', parse.reason)
    .option(
      '--move <move>',
      'departure or arrival; needed for a second undo in a row',
      parse.oneOf(MOVES),
    )
    .action(withDatabase(undo));
}
