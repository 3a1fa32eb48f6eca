// Runs `node --test` with the given arguments against a throw-away PostgreSQL cluster.
import { startCluster } from '../server/test/support/postgres-cluster.js';
import { runTests } from './run-tests.js';

// Not UTC, so that a date or time which leans on the database's zone shows up.
const cluster = await startCluster({ max_connections: 200, timezone: 'America/Los_Angeles' });
// Ctrl-C ends the tests, and this process stays to remove the cluster.
process.on('SIGINT', () => {});
process.exitCode = runTests(process.argv.slice(2), {
  TEST_POSTGRES_URL: cluster.url,
  TZ: 'Asia/Kuala_Lumpur',
});
await cluster.remove();
