import { catalogueOf } from '../../domain/language.js';
import { MOVES, undoMove } from '../repairs/undo-move.js';
import * as parse from './arguments.js';
import { addTimetableCommands, STATES } from './timetable.js';
import { withDatabase } from './with-database.js';

const text = catalogueOf('en');

const VEHICLES_NOW = { departure: 'received_at_port', arrival: 'dispatched' };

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
  const sailings = program.command('sailings').description('load, see and repair sailings');
  addTimetableCommands(sailings);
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
