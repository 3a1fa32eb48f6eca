import { findScan } from '@seberang/domain/scan';

/** How long an unsure scan waits for one more key. Only a scanner with no suffix waits it out. */
const UNSURE_MS = 400;

/**
 * `read(text, take)` is to be called as `text` grows. It calls `take(scan)` once the text holds
 * a scan, and returns that scan, even an unsure one. `settle()` ends the wait for an unsure one.
 */
export function scanReader() {
  let timer;
  let waiting;
  function settle() {
    const take = waiting;
    waiting = undefined;
    clearTimeout(timer);
    take?.();
  }
  function read(text, take) {
    const scan = findScan(text);
    clearTimeout(timer);
    waiting = scan && (() => take(scan));
    if (scan?.unsure) timer = setTimeout(settle, UNSURE_MS);
    else settle();
    return scan;
  }
  return { read, settle };
}
