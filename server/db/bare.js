// Kysely itself, on a database's connection. It takes no part in our transactions: on SQLite it
// reads what is not yet committed, and its writes can be undone with someone else's. So it is for
// migrations, tests and benchmarks alone, which ESLint enforces.

export const BARE = Symbol('kysely');

export const kyselyOf = (db) => db[BARE];
