import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { kyselyOf } from '../../db/bare.js';
import { createPostgresDatabase } from './postgres-cluster.js';

/** `npm run test:postgres` sets this, and the same tests then run on its cluster. */
const CLUSTER_URL = process.env.TEST_POSTGRES_URL;

export const onPostgres = Boolean(CLUSTER_URL);
export const sqliteOnly = { skip: onPostgres && 'SQLite only' };

const scratch = mkdtempSync(join(tmpdir(), 'seberang-test-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

export const newFolder = () => mkdtempSync(join(scratch, 'folder-'));

/** The URL of an empty database that other processes can open too. */
export const newDatabase = async () =>
  onPostgres ? createPostgresDatabase(CLUSTER_URL) : `sqlite:${join(newFolder(), 'seberang.db')}`;

export const rowsOf = (db, table) => kyselyOf(db).selectFrom(table).selectAll().execute();

/** Every row of every table as text, the search index's own tables included. */
export async function dump(db) {
  const tables = await kyselyOf(db).introspection.getTables({ withInternalKyselyTables: true });
  const lines = [];
  for (const { name } of tables) {
    const rows = await rowsOf(db, name);
    lines.push(...rows.map((row) => `${name}: ${Object.values(row).join(' | ')}`));
  }
  return lines.sort().join('\n');
}
