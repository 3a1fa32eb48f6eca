import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { locationOf } from '../db/open.js';
import { connectionOptions } from '../db/postgres.js';

/** What pg would do with our options. Making a client opens no connection. */
function encryptionOf(url) {
  const { ssl } = new pg.Client(connectionOptions(url));
  if (!ssl) return 'none';
  return ssl.rejectUnauthorized === false ? 'unverified' : 'verified';
}

test('PostgreSQL off loopback gets verified TLS, unless the URL says otherwise', () => {
  const expected = {
    'postgres://db.example.com/seberang': 'verified',
    'postgres://192.0.2.1/seberang': 'verified',
    'postgres://localhost/seberang?host=db.example.com': 'verified',
    'postgres://db.example.com/seberang?sslmode=no-verify': 'unverified',
    'postgres://db.example.com/seberang?sslmode=require': 'unverified',
    'postgres://db.example.com/seberang?sslmode=disable': 'none',
    'postgres://localhost/seberang': 'none',
    'postgres://[::1]:5433/seberang': 'none',
    'postgres://user@/seberang?host=/run/postgresql': 'none',
    'postgres://127.0.0.1/seberang?sslmode=verify-full': 'verified',
  };
  const found = Object.keys(expected).map((url) => [url, encryptionOf(url)]);
  assert.deepEqual(Object.fromEntries(found), expected);
});

test('a database is named without its password', () => {
  const url = 'postgres://user:secret@db.example.com/seberang?password=secret';
  assert.equal(locationOf(url), 'postgres://db.example.com:5432/seberang');
});
