import { ROUTE_IDS } from '../../domain/routes.js';
import { query } from '../db/query.js';
import { lockTimetables } from '../sailings/locks.js';
import { SAILING } from '../sailings/queries.js';
import { reachOf } from '../shipping/assign-ships.js';
import { saveEdits } from '../shipping/sailing-edits.js';
import { readDates } from './dates.js';
import { planRows } from './plan.js';
import { readRows } from './rows.js';

const selectAll = query((qb) => qb.selectFrom('sailings').select(SAILING));

/**
 * Adds and changes the sailings in the text of a CSV, as one action. Resolves to the `mistakes` by
 * line, and then nothing is saved; or to the `steps`, the `order` of its dates and who is `told`.
 */
export function loadTimetable(db, source, { dryRun, note }) {
  const table = readRows(source);
  const { rows, order, ...dates } = readDates(table.rows);
  return db.transaction(async (tx) => {
    if (!dryRun) await lockTimetables(tx, ROUTE_IDS);
    const { steps, ...plan } = planRows(rows, await selectAll(tx));
    const mistakes = [table, dates, plan].flatMap((each) => each.mistakes);
    if (mistakes.length > 0) return { mistakes: mistakes.sort((a, b) => a.line - b.line) };

    const edits = steps.flatMap(({ edit }) => edit ?? []);
    const told = await (dryRun
      ? reachOf(tx, { edits, note })
      : saveEdits(tx, edits, { note, actor_id: null }));
    return { steps, order, told };
  });
}
