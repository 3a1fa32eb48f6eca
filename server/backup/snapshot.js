import Database from 'better-sqlite3';
import { copyDatabase } from '../db/sqlite-copy.js';
import { createPrivately } from '../db/sqlite-file.js';
import { GUARD_DROPS } from '../db/write-guard.js';
import { readLineage } from './lineage.js';
import { readerOf } from './replaced.js';

/**
 * What a copy leaves out, since it may have been ended or sent by the time the copy is restored.
 * No one format has all of these.
 */
const LEFT_OUT = [
  'sessions',
  'device_tokens',
  'mailed_codes',
  'reset_codes',
  'login_failures',
  'known_addresses',
  'mail_queue',
];

const tablesOf = (connection) =>
  connection.prepare("select name from sqlite_schema where type = 'table'").pluck().all();

/**
 * Writes a copy of one moment of `source`, in whatever format that has, and resolves to its lineage.
 * A new backup is marked with `copiedAt`.
 */
export async function snapshot(source, target, { signal, copiedAt }) {
  createPrivately(target);
  await copyDatabase(source, target, signal);
  const copy = new Database(target);
  try {
    const tables = tablesOf(copy);
    if (!tables.includes('kysely_migration')) throw new Error('it is not a Seberang database');
    copy.exec('pragma secure_delete = ON; pragma foreign_keys = OFF; begin');
    for (const drop of copy.prepare(GUARD_DROPS).pluck().all()) copy.exec(drop);
    for (const table of LEFT_OUT) if (tables.includes(table)) copy.exec(`delete from ${table}`);
    if (copiedAt && tables.includes('lineage')) {
      copy.prepare('update lineage set copied_at = ?').run(copiedAt);
    }
    copy.exec('commit');
    return readLineage(readerOf(copy).read);
  } finally {
    copy.close();
  }
}
