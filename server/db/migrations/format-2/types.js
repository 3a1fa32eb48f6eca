// Lists and names are spelt out in this folder, not imported from the rest of the server: a
// migration must do the same in every later release.

/** The words that differ between the databases. */
export const TYPES = {
  sqlite: {
    dialect: 'sqlite',
    uuid: 'text',
    ascii: 'text',
    date: 'text',
    clustered: 'without rowid',
  },
  postgres: {
    dialect: 'postgres',
    uuid: 'uuid',
    ascii: 'text collate "C"',
    date: 'date',
    clustered: '',
  },
};
