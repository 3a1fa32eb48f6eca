import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { smtpMailer } from '../../mail/mailers.js';
import { newFolder } from '../support/databases.js';
import { startMailbox } from '../support/mailbox.js';
import { spawnServe } from '../support/processes.js';
import { stockedDatabase } from '../support/world.js';

const folder = newFolder();
const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
const selfSigned =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
execFileSync('openssl', [...selfSigned.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
  stdio: 'pipe',
});
const [cert, key] = [readFileSync(TLS_CERT), readFileSync(TLS_KEY)];

test('serve speaks TLS with the given certificate, and nothing else', async (t) => {
  const server = await spawnServe({ ...(await stockedDatabase()).env, TLS_CERT, TLS_KEY });
  t.after(() => server.stop());

  const [response] = await once(get(`${server.url}/health`, { ca: cert }), 'response');
  assert.deepEqual([response.socket.authorized, response.socket.getProtocol()], [true, 'TLSv1.3']);
  assert.match(response.headers['strict-transport-security'], /max-age=31536000/);
  assert.deepEqual(await json(response), { status: 'ok', writable: true });

  await assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`));
  assert.equal(await server.stop(), 0);
});

test('mail reaches a local relay that wants STARTTLS and a password', async (t) => {
  const onAuth = ({ username, password }, { secure }, done) =>
    secure && password === 'p@ss word'
      ? done(null, { user: username })
      : done(new Error('Refused'));
  const mailbox = await startMailbox({
    cert,
    key,
    onAuth,
    disabledCommands: [],
    authOptional: false,
  });
  t.after(mailbox.close);
  const sendMail = smtpMailer(mailbox.url.replace('//', '//desk:p%40ss%20word@'), 'a@example.com');
  await sendMail({ to: 'b@example.com', subject: 'Hello', text: 'Hello' });
  assert.deepEqual(
    mailbox.mails.map(({ to }) => to),
    ['b@example.com'],
  );
});
