const counters = (table) => [
  `alter table ${table} add column failures integer not null default 0`,
  `alter table ${table} add column copies integer not null default 0`,
];

export const mail = ({ ascii }) => [
  `update mail_queue set kind = 'summary' where kind = 'standing'`,
  ...counters('mail_queue'),

  ...counters('mailed_codes'),
  `alter table mailed_codes add column asked_at ${ascii} not null default ''`,
  `alter table mailed_codes add column due_at ${ascii}`,
  'update mailed_codes set asked_at = created_at',
  'create index mailed_codes_waiting on mailed_codes (due_at) where due_at is not null',

  'alter table mail_lease add column renewals integer not null default 0',
];
