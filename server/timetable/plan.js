import { today } from '../../domain/dates.js';
import { catalogueOf, wordMessage } from '../../domain/language.js';
import { ROUTE_IDS } from '../../domain/routes.js';
import { tidy } from '../../domain/text.js';
import { ApiError } from '../http/errors.js';
import { addition, changeOf, changesSomething } from '../shipping/sailing-edits.js';
import { csvLines } from '../spreadsheet.js';
import { routeNamed } from './route-names.js';

// Works out what each row of a timetable does to the sailings that are stored.

const COLUMN_OF = {
  vessel: 'vessel',
  departs_on: 'departs',
  arrives_on: 'arrives',
  cutoff_on: 'cutoff',
};

/** Without the apostrophe that `sailings list --csv` gives a name that would become a number. */
function unguarded(cell) {
  const name = cell.replace(/^'/, '');
  return csvLines([[name]]).startsWith(`"'`) ? name : cell;
}

const fieldsOf = (row) => ({
  route_id: routeNamed(row.route),
  vessel: unguarded(row.vessel),
  departs_on: row.departs,
  arrives_on: row.arrives,
  cutoff_on: row.cutoff,
});

const keyOf = ({ route_id, vessel, departs_on }) =>
  [route_id, departs_on, tidy(vessel).toLowerCase()].join(' ');

/** `{ edit }`, `{ leftOut }` with the reason, or nothing if the row is already so. */
function outcomeOf(before, fields) {
  if (!before) {
    const edit = addition(fields);
    // It would never leave, and would stay in the timetable as late.
    return fields.departs_on < today() ? { leftOut: 'its departure has passed' } : { edit };
  }
  const isSame = Object.entries(fields).every(([name, value]) => !value || value === before[name]);
  if (isSame && fields.vessel) return {};
  if (before.state === 'arrived') return { leftOut: 'it has arrived, and keeps its real dates' };
  const edit = changeOf(before, fields);
  return changesSomething(edit) ? { edit } : {};
}

const problemsIn = ({ fields }) =>
  Object.entries(fields).map(
    ([name, reason]) => `${COLUMN_OF[name]}: ${wordMessage(catalogueOf('en'), reason)}`,
  );

/** `{ steps, mistakes }`, where a step is a row's `line`, its `fields` and its outcome. */
export function planRows(rows, stored) {
  const ids = new Set(rows.map(({ id }) => id.toLowerCase()));
  const byId = new Map(stored.map((sailing) => [sailing.id, sailing]));
  const byKey = new Map(stored.filter(({ id }) => !ids.has(id)).map((one) => [keyOf(one), one]));
  const keys = new Set(rows.map((row) => keyOf(fieldsOf(row))));
  // An older file still lists these on the day that they had. It must not add a second ship there.
  const movedFrom = new Map(
    [...byKey]
      .filter(([key, one]) => one.previous_departs_on && !keys.has(key))
      .map(([, one]) => [keyOf({ ...one, departs_on: one.previous_departs_on }), one]),
  );
  const firstLines = new Map();

  function stepOf(row) {
    const fields = fieldsOf(row);
    const refuse = (problem) => ({ problems: [problem] });
    if (!fields.route_id) {
      return refuse(`route: "${row.route}" is not one of ${ROUTE_IDS.join(', ')}`);
    }
    const before = row.id ? byId.get(row.id.toLowerCase()) : byKey.get(keyOf(fields));
    if (row.id && before?.route_id !== fields.route_id) {
      const cause = before ? `this sailing is on ${before.route_id}` : 'no sailing has it';
      return refuse(`id: ${cause}. Leave the id empty to add a new one`);
    }
    const earlier = firstLines.get(before) ?? firstLines.get(keyOf(fields));
    if (earlier) {
      return refuse(`Line ${earlier} is the same sailing${row.id && '. A new one has no id'}`);
    }
    firstLines.set(keyOf(fields), row.line).set(before ?? row, row.line);
    const moved = !before && movedFrom.get(keyOf(fields));
    if (moved) return { leftOut: `its departure has been changed to ${moved.departs_on}` };
    // Only a row with an id can rename a ship, so a change of case tells nobody.
    if (before && !row.id) fields.vessel = before.vessel;
    try {
      return { fields, ...outcomeOf(before, fields) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { problems: problemsIn(error) };
    }
  }

  const steps = rows.map((row) => ({ line: row.line, ...stepOf(row) }));
  return {
    steps,
    mistakes: steps.flatMap(({ line, problems = [] }) =>
      problems.map((problem) => ({ line, problem })),
    ),
  };
}
