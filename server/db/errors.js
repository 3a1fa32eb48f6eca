/** The database cannot answer now, and the same call may succeed later. */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`The database is unavailable: ${cause.message || cause.code}`, { cause });
    this.code = cause.code;
  }
}

/** A foreign key refused the write: the row it names is gone, or another still points at it. */
export class BrokenReference extends Error {
  constructor(cause) {
    super('A foreign key refused the write', { cause });
  }
}
