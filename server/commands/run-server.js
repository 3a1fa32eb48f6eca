import { standardOutputLog } from '../api/logging.js';
import { openDatabase } from '../db/open.js';
import { requirePurpose } from '../db/purpose.js';
import { listen } from '../listen.js';
import { keepHeapSmall } from './small-heap.js';

// A database that hangs gives a 503 well before the app gives up at 15 seconds.
const QUERY_TIMEOUT_MS = 8000;

/** Only a trial makes its own database. */
export const openForServing = (url, purpose) =>
  openDatabase(url, {
    mustExist: purpose !== 'trial',
    inspect: (db) => db.checkIntegrity().then(() => requirePurpose(db, purpose)),
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });

/** Serves until told to stop, then finishes the requests in flight. Resolves to the port. */
export async function runServer(options) {
  keepHeapSmall();
  // With no listener, a full disk or a closed pipe under what is printed would end the process.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  const log = standardOutputLog();
  const server = await listen({ ...options, logStream: log.stream });
  // npm and the terminal can both pass on one Ctrl-C, so a second signal changes nothing.
  let closing;
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => (closing ??= server.close().finally(log.stopWaiting)));
  return server.port;
}
