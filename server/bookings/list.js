import { today } from '../../domain/dates.js';
import { deskFilter } from '../../domain/desk-lists.js';
import { message } from '../../domain/rule.js';
import { ACTIVE_STATUSES, PAST_STATUSES, STATUSES } from '../../domain/status.js';
import { forbidden, invalid } from '../http/errors.js';
import { cursorAfter, readCursor } from './cursor.js';
import { countDeskLists } from './desk-lists.js';
import { pageJson } from './list-json.js';
import { listQuery } from './list-query.js';
import { planSearches } from './search.js';

export const PAGE = { usual: 30, most: 100 };

/** The statuses that each value of the `status` filter stands for. */
export const STATUS_FILTERS = {
  active: ACTIVE_STATUSES,
  past: PAST_STATUSES,
  ...Object.fromEntries(STATUSES.map((status) => [status, [status]])),
};

/** What two filters both let through. Undefined lets everything through. */
const both = (these, those) =>
  these && those ? these.filter((each) => those.includes(each)) : (these ?? those);

/** The newest bookings that pass the filters, and at least one more than `limit` if there is one. */
async function findRows(db, { role, user_id }, before, filters) {
  const desk = filters.list && deskFilter(filters.port, filters.list);
  const statuses = both(STATUS_FILTERS[filters.status], desk?.statuses);
  const routes = both(filters.route && [filters.route], desk?.routes);
  if (statuses?.length === 0 || routes?.length === 0) return [];

  const pageSize = filters.limit <= PAGE.usual ? PAGE.usual : PAGE.most;
  const shape = { role, pageSize, statuses, routes, dropoff: desk?.dropoff };
  const found = new Map();
  for (const { strategy, ...sought } of await planSearches(db, role, filters)) {
    const select = listQuery({ ...shape, strategy, isIndexed: Boolean(sought.candidates) });
    const values = { user_id, before, today: desk && today(), ...sought };
    for (const row of await select(db, values)) found.set(row.id, row);
  }
  return [...found.values()].sort((one, other) => other.serial - one.serial);
}

function requireUsable({ role }, { customer, port, list, counts }) {
  if (role !== 'staff' && (customer || port || list || counts)) throw forbidden('staff');
  if (!port !== !list) throw invalid({ [port ? 'list' : 'port']: message('portWithList') });
}

/** Resolves to the answer as JSON text. */
export async function listBookings(db, session, filters) {
  requireUsable(session, filters);
  const { limit, cursor, counts } = filters;
  const rows = await findRows(db, session, await readCursor(db, session, cursor), filters);
  const next_cursor = rows.length > limit ? cursorAfter(session, rows[limit - 1]) : null;
  return pageJson(rows.slice(0, limit), {
    next_cursor,
    counts: counts && (await countDeskLists(db, counts, filters.route)),
  });
}
