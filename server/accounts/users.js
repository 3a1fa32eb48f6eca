import { sql } from 'kysely';
import { query, queryOne, slotsFor } from '../db/query.js';
import { instant, newId } from '../db/values.js';
import { clearFailures } from './login-failures.js';
import { endAllSessions } from './sessions.js';

const PROFILE = ['id', 'full_name', 'phone', 'email', 'role', 'created_at'];

const insertUser = queryOne((db) =>
  db
    .insertInto('users')
    .values(slotsFor([...PROFILE, 'password_hash']))
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(PROFILE),
);

/** Resolves to the new profile, or to undefined when the e-mail is taken. */
export const createUser = (db, user) =>
  insertUser(db, { ...user, id: newId(), created_at: instant() });

export const findProfile = queryOne((db, $) =>
  db.selectFrom('users').select(PROFILE).where('id', '=', $.id),
);

/** A profile with its `password_hash`. */
export const findAccount = queryOne((db, $) =>
  db.selectFrom('users').select(PROFILE).select('password_hash').where('email', '=', $.email),
);

/** A null leaves its field as it is. */
export const updateProfile = queryOne((db, $) =>
  db
    .updateTable('users')
    .set({
      full_name: sql`coalesce(${$.full_name}, full_name)`,
      phone: sql`coalesce(${$.phone}, phone)`,
    })
    .where('id', '=', $.id)
    .returning(PROFILE),
);

/** Holds the user's row until the transaction ends, and resolves to its current password hash. */
export const lockUser = queryOne((db, $) =>
  db
    .updateTable('users')
    .set({ role: sql.ref('role') })
    .where('id', '=', $.id)
    .returning('password_hash'),
);

const updatePassword = query((db, $) =>
  db.updateTable('users').set({ password_hash: $.password_hash }).where('id', '=', $.id),
);

/** Also signs the user out everywhere and lifts a lock-out. Call it in a transaction. */
export async function replacePassword(tx, { id, email }, password_hash) {
  await updatePassword(tx, { id, password_hash });
  await endAllSessions(tx, { user_id: id });
  await clearFailures(tx, email);
}

const deleteUser = queryOne((db, $) =>
  db.deleteFrom('users').where('id', '=', $.id).returning('email'),
);

/** Sessions, device tokens and reset codes go with the user. A remaining booking prevents it. */
export async function removeUser(tx, id) {
  const removed = await deleteUser(tx, { id });
  if (removed) await clearFailures(tx, removed.email);
}

export const listStaff = query((db) =>
  db.selectFrom('users').select(PROFILE).where('role', '=', 'staff').orderBy('email'),
);
