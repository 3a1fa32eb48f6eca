import { closeSync, fsyncSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';

const SIGNALS = ['SIGTERM', 'SIGINT', 'SIGHUP'];

/**
 * Runs `work(tempFile, signal)`, to make a file that gets the name `target` only when it is
 * finished. Whatever else `work` leaves is removed, also when the command is told to stop.
 */
export async function withTempFile(target, work) {
  const stopping = new AbortController();
  let folder;
  const remove = () => folder && rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  function stop(name) {
    stopping.abort();
    remove();
    process.exit(128 + constants.signals[name]);
  }

  for (const name of SIGNALS) process.on(name, stop);
  try {
    folder = mkdtempSync(`${target}.partial-`);
    const result = await work(join(folder, 'copy.db'), stopping.signal);
    syncFolder(dirname(target));
    return result;
  } finally {
    remove();
    for (const name of SIGNALS) process.off(name, stop);
  }
}

/** A new name survives a power cut only once its folder is on disk. Windows has no such call. */
function syncFolder(path) {
  if (process.platform === 'win32') return;
  const descriptor = openSync(path, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}
