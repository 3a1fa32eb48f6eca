import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startCluster } from '../support/postgres-cluster.js';
import { runCli } from '../support/processes.js';

/** A self-signed certificate that names no host, as some providers issue. */
function certificate(folder, name) {
  const [cert, key] = ['crt', 'key'].map((ending) => join(folder, `${name}.${ending}`));
  const request = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /O=${name}`.split(' ');
  execFileSync('openssl', [...request, '-out', cert, '-keyout', key], { stdio: 'pipe' });
  if (process.getuid?.() === 0) execFileSync('chown', ['postgres', key]);
  return { ssl_cert_file: cert, ssl_key_file: key };
}

test('sslmode means what it does to PostgreSQL', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'seberang-tls-'));
  chmodSync(folder, 0o755);
  const [own, other] = ['own', 'other'].map((name) => certificate(folder, name));
  const cluster = await startCluster({ ssl: 'on', ...own });
  t.after(() => cluster.remove().then(() => rmSync(folder, { recursive: true })));

  for (const [query, connects] of [
    ['sslmode=require', true],
    [`sslmode=verify-ca&sslrootcert=${own.ssl_cert_file}`, true],
    [`sslmode=verify-ca&sslrootcert=${other.ssl_cert_file}`, false],
    [`sslmode=verify-full&sslrootcert=${own.ssl_cert_file}`, false],
    ['sslmode=verify-ca', false],
  ]) {
    const { code, stderr } = await runCli(['init'], { DATABASE_URL: `${cluster.url}?${query}` });
    assert.equal(code === 0, connects, `${query}: ${stderr}`);
    if (connects) assert.equal(stderr, '');
  }
});
