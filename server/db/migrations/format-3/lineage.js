import { randomUUID } from 'node:crypto';

export const lineage = ({ uuid, ascii }) => [
  `create table lineage (
    id ${uuid} primary key,
    copied_at ${ascii},
    rebuilt_from ${ascii}
  )`,
  `insert into lineage (id) values ('${randomUUID()}')`,
];
