// A new entry stores its clerk's name. Giving it to each older one would rewrite millions of rows,
// so those are read with the account's name, and take it over when the account is removed.
const KEEP_NAME = ['status_events', 'booking_updates']
  .map(
    (table) => `update ${table}
      set actor_id = null, actor_name = coalesce(actor_name, old.full_name)
      where actor_id = old.id;`,
  )
  .join('\n');

const TRIGGER = `create trigger clerk_removed before delete on users
  for each row when (old.role = 'staff')`;

const TRIGGERS = {
  sqlite: [`${TRIGGER} begin ${KEEP_NAME} end`],
  postgres: [
    `create function clerk_removed() returns trigger language plpgsql as $$ begin
      ${KEEP_NAME}
      return old;
    end $$`,
    `${TRIGGER} execute function clerk_removed()`,
  ],
};

export const timeline = ({ dialect }) => [
  'alter table status_events add column actor_name text',
  'alter table status_events add column collected_by text',
  'alter table status_events add column collector_name text',
  'alter table booking_updates add column actor_name text',
  'alter table booking_updates add column cause text',
  'alter table booking_updates add column entered_by text',
  ...TRIGGERS[dialect],
];
