export const accounts = ({ uuid, ascii, clustered }) => [
  `alter table users add column language text not null default 'en'`,
  'alter table users add column mail_updates integer not null default 0',

  `alter table login_failures add column source_hash ${ascii} not null default ''`,
  `create table known_addresses (
    user_id ${uuid} not null references users on delete cascade,
    source_hash ${ascii} not null,
    expires_at ${ascii} not null,
    primary key (user_id, source_hash)
  ) ${clustered}`,

  'alter table reset_codes rename to mailed_codes',
  `alter table mailed_codes add column purpose text not null default 'reset'`,
  `alter table mailed_codes add column long_code_hash ${ascii}`,
  'alter table mailed_codes add column undelivered integer not null default 0',
  // These have no long code, so they must not use up the day's share.
  'update mailed_codes set undelivered = 1',

  `create table deleted_sessions (
    token_hash ${ascii} primary key,
    expires_at ${ascii} not null
  ) ${clustered}`,

  'create table operator (id integer primary key check (id = 1), details text not null)',

  `create table mail_queue (
    booking_id ${uuid} not null references bookings (id) on delete cascade,
    sequence integer not null,
    kind ${ascii} not null,
    created_at ${ascii} not null,
    due_at ${ascii} not null,
    primary key (booking_id, sequence, kind)
  ) ${clustered}`,
  'create index mail_queue_by_due on mail_queue (due_at)',
  `create table mail_lease (
    id integer primary key check (id = 1),
    holder text not null,
    expires_at ${ascii} not null
  )`,
  `insert into mail_lease (id, holder, expires_at) values (1, '', '')`,
];
