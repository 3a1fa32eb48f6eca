import { readTypedDate, withoutWeekday } from '../../domain/typed-date.js';
import { DAY } from '../db/values.js';

// 4/2/2027 is in February or in April, by the settings of the spreadsheet that saved it. Read the
// wrong way round, a week's crossing takes months, and that tells the two apart.

const LONGEST_CROSSING_DAYS = 30;
const DATE_COLUMNS = ['departs', 'arrives', 'cutoff'];
const TIME = /[T ]\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)?$/i;
const SPELL_IT = 'Write the dates as 2027-02-04 or 4 Feb 2027';

const readCell = (cell, monthFirst) =>
  readTypedDate(withoutWeekday(cell.replace(TIME, '')), { monthFirst });

const datesOf = (row, monthFirst) =>
  Object.fromEntries(DATE_COLUMNS.map((name) => [name, readCell(row[name], monthFirst)]));

const dependsOnOrder = (row) =>
  DATE_COLUMNS.some((name) => readCell(row[name], false) !== readCell(row[name], true));

function problemsOf(row, monthFirst) {
  const dates = datesOf(row, monthFirst);
  const unread = DATE_COLUMNS.filter((name) => !dates[name] && (row[name] || name !== 'cutoff'));
  if (unread.length > 0) {
    return unread.map((name) =>
      row[name] ? `${name}: "${row[name]}" is not a date. ${SPELL_IT}` : `${name} is empty`,
    );
  }
  const days = (Date.parse(dates.arrives) - Date.parse(dates.departs)) / DAY;
  if (!dependsOnOrder(row) || (days >= 0 && days <= LONGEST_CROSSING_DAYS)) return [];
  const crossing =
    days < 0 ? 'arrives before it departs' : `takes ${days} days, so day and month may be swapped`;
  return [`From ${dates.departs} to ${dates.arrives}, it ${crossing}. ${SPELL_IT}`];
}

/**
 * `{ rows, mistakes, order }`: the rows whose dates can be read, with them as `YYYY-MM-DD`. `order`
 * is "day" or "month", whichever comes first, if any date depends on that.
 */
export function readDates(rows) {
  const open = rows.filter(dependsOnOrder);
  const [dayMisfits, monthMisfits] = [false, true].map(
    (monthFirst) => open.filter((row) => problemsOf(row, monthFirst).length > 0).length,
  );
  if (open.length > 0 && dayMisfits + monthMisfits === 0) {
    const [row] = open;
    const name = DATE_COLUMNS.find((each) => datesOf(row, true)[each] !== datesOf(row)[each]);
    const readings = `${readCell(row[name], false)} or ${readCell(row[name], true)}`;
    const problem = `${name}: "${row[name]}" could be ${readings}, and no other row shows which. ${SPELL_IT}`;
    return { rows: [], mistakes: [{ line: row.line, problem }] };
  }

  const monthFirst = monthMisfits < dayMisfits;
  const read = rows.map((row) => ({ row, problems: problemsOf(row, monthFirst) }));
  return {
    rows: read.flatMap(({ row, problems }) =>
      problems.length > 0 ? [] : { ...row, ...datesOf(row, monthFirst) },
    ),
    mistakes: read.flatMap(({ row, problems }) =>
      problems.map((problem) => ({ line: row.line, problem })),
    ),
    order: open.length > 0 ? (monthFirst ? 'month' : 'day') : undefined,
  };
}
