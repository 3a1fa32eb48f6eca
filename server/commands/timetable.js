import { catalogueOf } from '../../domain/language.js';
import { OperatorError } from '../operator-error.js';
import { listWithRecent } from '../sailings/queries.js';
import { asValue, csvHeading, csvLines } from '../spreadsheet.js';
import { loadTimetable } from '../timetable/load.js';
import { COLUMNS } from '../timetable/rows.js';
import { reason } from './arguments.js';
import { readText } from './read-text.js';
import { printTable } from './table.js';
import { withDatabase } from './with-database.js';

const SAVE_AS_CSV = 'If it is a workbook or an older kind of CSV, save it as "CSV UTF-8".';
const MISTAKES_SHOWN = 100;

export const STATES = { planned: 'planned', departed: 'at sea', arrived: 'arrived' };

const stateOf = ({ state, full }) => STATES[state] + (full && state === 'planned' ? ', full' : '');

function printCsv(sailings) {
  const rows = sailings.map((sailing) => [
    sailing.route_id,
    sailing.vessel,
    ...[sailing.departs_on, sailing.arrives_on, sailing.cutoff_on, sailing.id].map(asValue),
    stateOf(sailing),
    sailing.waiting + sailing.aboard,
  ]);
  process.stdout.write(csvHeading([...COLUMNS, 'state', 'vehicles']) + csvLines(rows));
}

async function list(db, { csv }) {
  const sailings = await listWithRecent(db);
  if (csv) return printCsv(sailings.filter(({ state }) => state !== 'arrived'));
  if (sailings.length === 0) {
    return console.log(
      'No sailing is planned or at sea. Add them with "seberang sailings load", or in the app.',
    );
  }
  printTable([
    ['Route', 'Departs', 'Arrives', 'State', 'Vessel', 'Cut-off', 'Vehicles', 'ID'],
    ...sailings.map((sailing) => [
      sailing.route_id,
      sailing.departs_on,
      sailing.arrives_on,
      stateOf(sailing),
      sailing.vessel,
      sailing.cutoff_on,
      String(sailing.waiting + sailing.aboard),
      sailing.id,
    ]),
  ]);
}

/** Months are in words, so that one that was misread stands out. */
function editRow({ line, edit: { before, after } }) {
  const shown = (name, format = catalogueOf('en').date) =>
    before && before[name] !== after[name]
      ? `${format(before[name])} → ${format(after[name])}`
      : format(after[name]);
  return [
    String(line),
    before ? 'change' : 'add',
    after.route_id,
    shown('vessel', String),
    ...['departs_on', 'arrives_on', 'cutoff_on'].map((name) => shown(name)),
  ];
}

function printReport({ steps, order, told }, dryRun) {
  const edited = steps.filter(({ edit }) => edit);
  const leftOut = steps.filter((step) => step.leftOut);
  const changed = edited.filter(({ edit }) => edit.before).length;
  const same = steps.length - edited.length - leftOut.length;
  if (order) console.log(`Dates in figures were read with the ${order} first.`);
  if (edited.length > 0) {
    const heading = ['Line', 'Action', 'Route', 'Vessel', 'Departs', 'Arrives', 'Cut-off'];
    printTable([heading, ...edited.map(editRow)]);
  }
  for (const step of leftOut) console.log(`Line ${step.line} is left out: ${step.leftOut}.`);
  console.log(
    `${dryRun ? 'Dry run, so nothing was saved. Loading would give' : 'Sailings'}: ${edited.length - changed} added, ` +
      `${changed} changed, ${same} unchanged. Customers told: ${told.customers}.`,
  );
}

async function load(db, file, { dryRun, reason: note }) {
  const loaded = await loadTimetable(db, readText(file, SAVE_AS_CSV), { dryRun, note });
  const { mistakes } = loaded;
  if (!mistakes) return printReport(loaded, dryRun);
  const lines = mistakes.map(({ line, problem }) => `Line ${line}: ${problem}.`);
  const more = lines.splice(MISTAKES_SHOWN).length;
  if (more > 0) lines.push(`${more} more mistakes follow.`);
  throw new OperatorError([`Nothing was loaded from ${file}.`, ...lines].join('\n'));
}

export function addTimetableCommands(sailings) {
  sailings
    .command('list')
    .description('show the sailings that are planned, at sea or lately arrived')
    .option('--csv', 'as a file that "load" takes back')
    .action(withDatabase(list));
  sailings
    .command('load')
    .description('add and change sailings, all or nothing')
    .argument('<file>', 'a CSV with route, vessel, departs, arrives and optionally cutoff and id')
    .option('--dry-run', 'say what would change, and change nothing')
    .option('--reason <text>', 'shown to each customer who is told', reason)
    .action(withDatabase(load));
}
