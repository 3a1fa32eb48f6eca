import { sql } from 'kysely';
import { foldName } from '../../domain/booking-search.js';
import { DEFAULT_LANGUAGE } from '../../domain/language.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { recordRemoval } from '../db/removals.js';
import { instant, newId } from '../db/values.js';
import { clearFailures } from './login-failures.js';
import { endAllSessions, markSessionsDeleted } from './sessions.js';

const AT_SIGN_UP = ['id', 'full_name', 'phone', 'email', 'role', 'created_at', 'language'];
const PROFILE = [...AT_SIGN_UP, 'mail_updates'];

/** Like `queryOne`, for a row with `mail_updates`, which is stored as 0 or 1. */
function queryUser(build) {
  const run = queryOne(build);
  return async (db, values) => {
    const user = await run(db, values);
    return user && { ...user, mail_updates: Boolean(user.mail_updates) };
  };
}

const insertUser = queryUser((qb) =>
  qb
    .insertInto('users')
    .values(slotsFor([...AT_SIGN_UP, 'password_hash', 'search_name']))
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(PROFILE),
);

/** Resolves to the new profile, or to undefined when the e-mail is taken. */
export const createUser = (db, { language = DEFAULT_LANGUAGE, ...user }) =>
  insertUser(db, {
    ...user,
    search_name: foldName(user.full_name),
    language,
    id: newId(),
    created_at: instant(),
  });

export const findProfile = queryUser((qb, $) =>
  qb.selectFrom('users').select(PROFILE).where('id', '=', $.id),
);

const accountBy = (key) =>
  queryUser((qb, $) =>
    qb.selectFrom('users').select(PROFILE).select('password_hash').where(key, '=', $[key]),
  );

/** A profile with its `password_hash`. */
export const findAccount = accountBy('email');
export const findAccountById = accountBy('id');

const updateUser = query((qb, $) =>
  qb
    .updateTable('users')
    .set({
      full_name: sql`coalesce(${$.full_name}, full_name)`,
      search_name: sql`coalesce(${$.search_name}, search_name)`,
      phone: sql`coalesce(${$.phone}, phone)`,
      language: sql`coalesce(${$.language}, language)`,
      mail_updates: sql`coalesce(${$.mail_updates}, mail_updates)`,
    })
    .where('id', '=', $.id),
);

/** A field that is left out stays as it is. */
export function updateProfile(
  db,
  id,
  { full_name = null, phone = null, language = null, mail_updates },
) {
  const asStored = mail_updates === undefined ? null : Number(mail_updates);
  const search_name = full_name && foldName(full_name);
  return updateUser(db, { id, full_name, search_name, phone, language, mail_updates: asStored });
}

/** Holds the user's row until the transaction ends, and resolves to what may just have changed. */
export const lockUser = queryUser((qb, $, { locked }) =>
  locked(qb.selectFrom('users').select(['password_hash', 'mail_updates']).where('id', '=', $.id)),
);

const updatePassword = query((qb, $) =>
  qb.updateTable('users').set({ password_hash: $.password_hash }).where('id', '=', $.id),
);

/** Also lifts a lock-out, and ends every session but the one whose token hash is `except`. */
export async function replacePassword(tx, { id, email }, password_hash, except) {
  await updatePassword(tx, { id, password_hash });
  await endAllSessions(tx, { user_id: id, except });
  await clearFailures(tx, email);
}

const deleteUser = queryOne((qb, $) =>
  qb.deleteFrom('users').where('id', '=', $.id).returning('email'),
);

/** Sessions, device tokens and mailed codes go with the user. A remaining booking prevents it. */
export async function removeUser(tx, id) {
  // So that no sign-in adds a session between these two steps.
  await lockUser(tx, { id });
  await markSessionsDeleted(tx, id);
  await recordRemoval(tx, id);
  const removed = await deleteUser(tx, { id });
  if (removed) await clearFailures(tx, removed.email);
}

export const listStaff = query((qb) =>
  qb.selectFrom('users').select(PROFILE).where('role', '=', 'staff').orderBy('email'),
);
