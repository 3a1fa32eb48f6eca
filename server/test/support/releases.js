import { execFileSync } from 'node:child_process';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { newFolder } from './databases.js';
import { spawnTrial } from './processes.js';

const ROOT = join(import.meta.dirname, '../../..');
const COMMITS = { '0.1.0': '6452983', '0.2.0': '2b65709' };

export const RELEASES = Object.keys(COMMITS);

function unpack(release) {
  const folder = newFolder();
  const archive = join(folder, 'release.tar');
  const paths = ['server', 'domain', 'package.json'];
  execFileSync('git', ['archive', '--output', archive, COMMITS[release], ...paths], { cwd: ROOT });
  execFileSync('tar', ['-xf', archive], { cwd: folder });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  return folder;
}

/**
 * A released server's trial, from this repository's history and on today's packages. Its answers
 * have that release's shapes, so `as(token)` gives a plain `call(method, path, body)`.
 */
export async function startRelease(t, release, DATABASE_URL) {
  const folder = unpack(release);
  const env = { DATABASE_URL, RATE_LIMIT: 'off', MAX_ACTIVE_BOOKINGS: '1000000' };
  const server = await spawnTrial(env, folder, join(folder, 'server/cli.js'));
  t.after(() => server.stop('SIGKILL'));
  const as = (token) => async (method, path, body) => {
    const response = await fetch(server.url + path, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const answer = await response.json();
    if (response.ok) return answer;
    const { status } = response;
    throw Object.assign(new Error(`${path}: ${status} ${JSON.stringify(answer)}`), { status });
  };
  return { ...server, as };
}
