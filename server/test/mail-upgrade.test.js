import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import pg from 'pg';
import { openDatabase, sqlitePath } from '../db/open.js';
import { listen } from '../listen.js';
import { smtpMailer } from '../mail/mailers.js';
import { newDatabase, onPostgres } from './support/databases.js';
import { queueEmptied, titleOf } from './support/mail-updates.js';
import { startMailbox } from './support/mailbox.js';

const QUEUE = `update users set mail_updates = 1;
  delete from mail_queue;
  insert into mail_queue select id, revision, 'standing', created_at, created_at from bookings
    where status = 'arrived';
  insert into mail_queue select booking_id, sequence, 'entry', created_at, created_at
    from booking_updates where kind = 'note'`;

test('mail that was queued under format 2 is sent after the upgrade, however old', async (t) => {
  const file = `fixtures/format-2/${onPostgres ? 'postgres' : 'sqlite'}.gz`;
  const stored = gunzipSync(readFileSync(new URL(file, import.meta.url)));
  const url = await newDatabase();
  if (onPostgres) {
    const connection = new pg.Client(url);
    await connection.connect();
    await connection
      .query(`${stored}; reset search_path; ${QUEUE}`)
      .finally(() => connection.end());
  } else {
    writeFileSync(sqlitePath(url), stored);
    new Database(sqlitePath(url)).exec(QUEUE).close();
  }
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2040-01-01') });

  const { mails, close, url: smtpUrl } = await startMailbox();
  const db = await openDatabase(url);
  const sendMail = smtpMailer(smtpUrl, 'a@example.com');
  const server = await listen({ host: '127.0.0.1', port: 0, db, sendMail });
  t.after(() => server.close().then(close));
  await queueEmptied(db);
  assert.deepEqual(mails.map(titleOf).sort(), ['Arrived', 'Note from the port']);
  assert.ok(mails.some(({ text }) => text.includes('This is where your booking stands')));
});
