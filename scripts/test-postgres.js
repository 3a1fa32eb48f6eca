// Runs `node --test` with the given arguments against a throw-away PostgreSQL cluster.
import { spawnSync } from 'node:child_process';
import { startCluster } from '../server/test/support/postgres-cluster.js';

// Not UTC, so that a date or time which leans on the database's zone shows up.
const cluster = await startCluster({ max_connections: 200, timezone: 'America/Los_Angeles' });
// Ctrl-C ends the tests, and this process stays to remove the cluster.
process.on('SIGINT', () => {});
const { status } = spawnSync(process.execPath, ['--test', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: cluster.url, TZ: 'Asia/Kuala_Lumpur' },
});
await cluster.remove();
process.exitCode = status ?? 1;
