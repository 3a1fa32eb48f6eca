import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { serveSettings } from '../settings/read.js';
import { newFolder } from './support/databases.js';
import { MAIL_SETTINGS, runCli } from './support/processes.js';

const settings = (env) => serveSettings({ ...MAIL_SETTINGS, ...env });
const NOT_PEM = fileURLToPath(import.meta.url);

test('the defaults are loopback, a limit per address, and no trusted proxy', () => {
  const { host, port, databaseUrl, rateLimit, trustProxy, tls } = settings({
    PORT: '',
    TRUST_PROXY: ' ',
  });
  assert.deepEqual(
    [host, port, databaseUrl, rateLimit, trustProxy, tls],
    ['127.0.0.1', 3000, 'sqlite:data/seberang.db', 6000, undefined, undefined],
  );
});

for (const [name, typed, key, expected] of [
  ['PORT', ' 8080\r', 'port', 8080],
  ['HOST', '[::1]', 'host', '::1'],
  ['HOST', 'LocalHost', 'host', '127.0.0.1'],
  ['RATE_LIMIT', 'OFF', 'rateLimit', false],
  ['RATE_LIMIT', '12,000', 'rateLimit', 12_000],
  ['MAX_ACTIVE_BOOKINGS', '1,000', 'maxActiveBookings', 1000],
  ['TRUST_PROXY', 'Loopback, 10.0.0.0/24 ::1', 'trustProxy', ['loopback', '10.0.0.0/24', '::1']],
  ['DATABASE_URL', '"sqlite:my data/a.db"', 'databaseUrl', 'sqlite:my data/a.db'],
  ['MAIL_FROM', '"Port Desk" <a@example.com>', 'mailFrom', '"Port Desk" <a@example.com>'],
]) {
  test(`${name}=${JSON.stringify(typed)} is understood`, () => {
    assert.deepEqual(settings({ [name]: typed })[key], expected);
  });
}

for (const [env, message] of [
  [{ PORT: '65536' }, /PORT must/],
  [{ PORT: '80a' }, /PORT must/],
  [{ RATE_LIMIT: '0' }, /RATE_LIMIT must/],
  [{ MAX_ACTIVE_BOOKINGS: '0' }, /MAX_ACTIVE_BOOKINGS must/],
  [{ RATE_LIMIT: '1,5' }, /RATE_LIMIT must/],
  [{ DATABASE_URL: 'mysql://user:secret@localhost/db' }, /DATABASE_URL must/],
  [{ DATABASE_URL: 'postgres://user:secret#1@localhost/db' }, /Percent-encode/],
  [{ DATABASE_URL: 'postgres://user:secret@localhost/db?sslrootcert=none.pem' }, /cannot be read/],
  [{ SMTP_URL: 'user:secret@localhost' }, /SMTP_URL must/],
  [{ MAIL_FROM: 'Port Desk' }, /MAIL_FROM must/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must/],
  [{ TRUST_PROXY: '1' }, /TRUST_PROXY must/],
  [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY must/],
  [{ HOST: '::' }, /not loopback/],
  [{ HOST: '127.0.0.1.example.com' }, /not loopback/],
  [{ TLS_CERT: NOT_PEM }, /set together/],
  [{ TLS_CERT: 'missing.pem', TLS_KEY: NOT_PEM }, /TLS_CERT must name a readable/],
  [{ TLS_CERT: NOT_PEM, TLS_KEY: NOT_PEM }, /must be a PEM certificate and its key/],
]) {
  test(`${JSON.stringify(env).replaceAll(NOT_PEM, 'a text file')} is refused by name`, () => {
    assert.throws(
      () => settings(env),
      (error) => message.test(error.message) && !error.message.includes('secret'),
    );
  });
}

test('a named proxy allows an address that is not loopback', () => {
  assert.equal(settings({ HOST: '0.0.0.0', TRUST_PROXY: 'loopback' }).host, '0.0.0.0');
});

test('serve names all that is missing at once, and creates nothing', async () => {
  const folder = newFolder();
  const { code, stderr } = await runCli(['serve'], { HOST: '0.0.0.0' }, folder);
  assert.equal(code, 1);
  assert.match(stderr, /^SMTP_URL .*\nMAIL_FROM .*\nHOST .*TLS_CERT.*TRUST_PROXY.*\n$/);
  assert.deepEqual(readdirSync(folder), []);
});
