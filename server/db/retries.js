import { sql } from 'kysely';
import { query, queryOne } from './query.js';
import { HOUR, instant } from './values.js';

// For a table whose rows wait to be mailed. Each has a `due_at`, a count of its `failures`, and a
// count of the `copies` that the mail server may have taken.

export const LONGEST_WAIT_MS = HOUR;

/** The values that `isDue` needs. */
export const dueTimes = () => ({ now: instant(), latest: instant(LONGEST_WAIT_MS) });

/** A time further off than any wait was written by a clock that has since been put back. */
export function isDue(table, $) {
  const [due_at, failures] = [sql.ref(`${table}.due_at`), sql.ref(`${table}.failures`)];
  return sql`(${due_at} is not null
    and (${failures} = 0 or ${due_at} <= ${$.now} or ${due_at} > ${$.latest}))`;
}

/** The writes to one waiting row, which `isRow($)` picks. */
export function retryQueries(table, isRow) {
  const update = (qb, $) => qb.updateTable(table).where(isRow($));
  return {
    /** Resolves to undefined if the row has gone, or if another process has sent a copy. */
    countCopy: queryOne((qb, $) =>
      update(qb, $)
        .set({ copies: sql`copies + 1` })
        .where('copies', '=', $.copies)
        .returning('copies'),
    ),
    postpone: query((qb, $) =>
      update(qb, $).set({ due_at: $.due_at, failures: $.failures, copies: $.copies }),
    ),
  };
}
