import { sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });
let statementCount = 0;

function valueOf({ name }, values) {
  const value = values?.[name];
  // Both drivers would take it as NULL, and a misspelt name would then match or store nothing.
  if (value === undefined) throw new TypeError(`The query has no value for $.${name}`);
  return value;
}

function compile(build, dialect, replan) {
  const { sql: text, parameters, query: tree } = build(dialect.builder, slots, dialect).compile();
  return {
    text,
    reads: tree.kind === 'SelectQueryNode',
    name: replan ? undefined : `seberang_${++statementCount}`,
    bind: (values) => parameters.map((p) => (p instanceof Slot ? valueOf(p, values) : p)),
  };
}

/**
 * Declares a query once for both databases. `build(qb, $, dialect)` runs once per dialect, with
 * Kysely's query builder and `$.name` standing for a value given later. The statement then stays
 * prepared.
 * `replan` is for the few whose best plan depends on those values.
 *
 * Returns `run(db, values)`, which resolves to the rows.
 */
export function query(build, { replan = false } = {}) {
  const statements = {};
  return (db, values) => {
    const statement = (statements[db.dialect.name] ??= compile(build, db.dialect, replan));
    return db.execute(statement, statement.bind(values));
  };
}

/** Like `query`, resolving to the first row or undefined. */
export function queryOne(build) {
  const run = query(build);
  return async (db, values) => (await run(db, values))[0];
}

/** `{ a: $.a, b: $.b }`, for columns that take the values of the same names. */
export const slotsFor = (columns) => Object.fromEntries(columns.map((name) => [name, slots[name]]));
