import { foldName } from '../../domain/booking-search.js';
import { IS_ACTIVE } from '../bookings/columns.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { changeBooking } from '../shipping/change-booking.js';
import { withdrawNote } from '../shipping/notes.js';
import { insertRows } from './rows.js';

// What people chose after the backup, which a restore must not quietly reverse. `read` gives the
// replaced file's rows, in whatever format that has; see replaced.js.

const CHOSEN = ['email', 'password_hash', 'full_name', 'phone', 'language', 'mail_updates'];
const COLLECTOR = ['collector_name', 'collector_phone'];

const differs = (earlier, later, columns) =>
  columns.some((name) => name in later && later[name] !== earlier[name]);

const selectUser = queryOne((qb, $) => qb.selectFrom('users').selectAll().where('id', '=', $.id));
const isTaken = queryOne((qb, $) =>
  qb.selectFrom('users').select('id').where('email', '=', $.email),
);
const updateUser = query((qb, $) =>
  qb
    .updateTable('users')
    .set(slotsFor([...CHOSEN, 'search_name']))
    .where('id', '=', $.id),
);

async function keepAccounts(tx, read, ids) {
  const changed = [];
  for (const id of ids) {
    const [later] = read('select * from users where id = ?', id) ?? [];
    const earlier = await selectUser(tx, { id });
    if (later && differs(earlier, later, CHOSEN)) changed.push({ earlier, later });
  }
  // An address may have passed from one of these accounts to another.
  for (const { earlier } of changed) await updateUser(tx, { ...earlier, email: earlier.id });
  for (const { earlier, later } of changed) {
    const user = { ...earlier, ...later, search_name: foldName(later.full_name) };
    if (await isTaken(tx, user)) Object.assign(user, { email: earlier.email, mail_updates: 0 });
    await updateUser(tx, user);
  }
  return changed.length;
}

const selectPending = query((qb) =>
  qb.selectFrom('deletion_requests').selectAll().where('state', '=', 'pending'),
);
const deleteRequest = query((qb, $) => qb.deleteFrom('deletion_requests').where('id', '=', $.id));

async function keepDeletionRequests(tx, read, ids) {
  const later = read("select * from deletion_requests where state = 'pending'");
  if (!later) return 0;
  const earlier = await selectPending(tx);
  const onlyIn = (these, others) =>
    these.filter(({ id, user_id }) => ids.has(user_id) && !others.some((each) => each.id === id));
  const [withdrawn, made] = [onlyIn(earlier, later), onlyIn(later, earlier)];
  for (const request of withdrawn) await deleteRequest(tx, request);
  await insertRows(tx, 'deletion_requests', made);
  return withdrawn.length + made.length;
}

const findNoted = (table) =>
  queryOne((qb) =>
    qb
      .selectFrom(table)
      .select('sequence')
      .where(({ and }) => and(slotsFor(['booking_id', 'id'])))
      .where('note', 'is not', null),
  );
const NOTED = Object.fromEntries(
  ['status_events', 'booking_updates'].map((table) => [table, findNoted(table)]),
);
const dropMail = query((qb) => qb.deleteFrom('mail_queue'));

async function keepWithdrawals(tx, read) {
  let count = 0;
  for (const [table, find] of Object.entries(NOTED)) {
    const blank = read(`select booking_id, id from ${table} where note is null
      and booking_id in (select booking_id from booking_updates where kind = 'withdrawn')`);
    for (const entry of blank ?? []) {
      const { sequence } = (await find(tx, entry)) ?? {};
      if (!sequence) continue;
      await withdrawNote(tx, { role: 'staff', user_id: null }, entry.booking_id, sequence);
      count++;
    }
  }
  // Their customers were told at the time.
  await dropMail(tx);
  return count;
}

const selectActive = query((qb) =>
  qb
    .selectFrom('bookings')
    .select(['id', 'user_id', 'revision', ...COLLECTOR])
    .where(IS_ACTIVE),
);

async function keepRepresentatives(tx, read) {
  let count = 0;
  for (const { id, user_id, revision, ...earlier } of await selectActive(tx)) {
    const [later] = read(`select ${COLLECTOR} from bookings where id = ?`, id) ?? [];
    if (!later || !differs(earlier, later, COLLECTOR)) continue;
    await changeBooking(tx, { role: 'customer', user_id }, id, { revision, ...later });
    count++;
  }
  return count;
}

/** `ids` is the set of the accounts that both files have. Resolves to how many of each it kept. */
export const keepLaterChoices = async (tx, read, ids) => ({
  accounts: await keepAccounts(tx, read, ids),
  'deletion requests': await keepDeletionRequests(tx, read, ids),
  'withdrawn notes': await keepWithdrawals(tx, read),
  representatives: await keepRepresentatives(tx, read),
});
