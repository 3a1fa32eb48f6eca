import { Migrator } from 'kysely';
import { OperatorError } from '../operator-error.js';
import { kyselyOf } from './bare.js';
import { format1 } from './migrations/format-1.js';
import { format2 } from './migrations/format-2/index.js';
import { format3 } from './migrations/format-3/index.js';
import { lockTables } from './tables.js';
import { guardWrites } from './write-guard.js';

/** A released migration never changes. Add the next one here, and a fixture for the tests. */
const MIGRATIONS = { '0001': format1, '0002': format2, '0003': format3 };

export const FORMAT = Object.keys(MIGRATIONS).length;

/** The storage formats that the database has been through; none when it is new. */
async function appliedFormats(kysely) {
  const tables = await kysely.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const rows = await kysely.selectFrom('kysely_migration').select('name').execute();
  return rows.map(({ name }) => name);
}

/** All the steps share one transaction. In an upgrade, an older server may still be writing. */
async function migrateToLatest(kysely, dialect, isUpgrade) {
  const step = (name) => async (tx) => {
    if (isUpgrade && dialect === 'postgres') await lockTables(tx);
    await MIGRATIONS[name](tx, dialect);
    if (isUpgrade && Number(name) === FORMAT) await guardWrites(tx, dialect, FORMAT);
  };
  const migrations = Object.fromEntries(
    Object.keys(MIGRATIONS).map((name) => [name, { up: step(name) }]),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: kysely, provider }).migrateToLatest();
  if (error) throw error;
}

/**
 * Before anything is written, `inspect(db)` is called for an existing database and
 * `beforeCreating()` for a new one. Either may refuse it.
 */
export async function migrate(db, { inspect, beforeCreating }) {
  const applied = await appliedFormats(kyselyOf(db));
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError(
      'This database was written by a newer release of Seberang and was left untouched. Upgrade Seberang to open it.',
    );
  }
  await (applied.length > 0 ? inspect?.(db) : beforeCreating?.());
  const wasCurrent = applied.length === FORMAT;
  if (!wasCurrent) {
    await db.whileMigrating(() =>
      migrateToLatest(kyselyOf(db), db.dialect.name, applied.length > 0),
    );
  }
  await db.afterMigrating({ wasCurrent });
}
