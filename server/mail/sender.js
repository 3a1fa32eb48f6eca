import { setMaxListeners } from 'node:events';
import { codes } from './codes.js';
import { deliver } from './delivery.js';
import { mailLease } from './lease.js';
import { servicePause } from './pause.js';
import { updates } from './updates.js';

const POLL_MS = { idle: 1000, sending: 250, failing: 5000 };
const AT_ONCE = 5;
/** A mail that takes longer than this makes room for another, up to `MOST_OPEN` of its queue. */
const SLOW_MS = 5000;
const MOST_OPEN = 20;
/** How long a stop waits for the mails that are on their way. */
const STOP_MS = 10_000;

/** Resolves when `promise` does, or after `ms`. */
function within(ms, promise) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** The one way out for mail. `wake()` says that there is a new code, and `stop()` ends it. */
export function startMailSender({ db, sendMail, publicUrl, log }) {
  const withLease = mailLease(db);
  const pause = servicePause(log);
  const breakingOff = new AbortController();
  const services = { db, sendMail, publicUrl, log, pause, signal: breakingOff.signal };
  setMaxListeners(0, breakingOff.signal);
  const open = new Set();
  let stopping = false;
  let wake;
  let woken;

  function listen() {
    woken = new Promise((resolve) => (wake = resolve));
  }
  const nap = (ms) => within(ms, woken).then(listen);
  const openOf = (queue) => [...open].filter((each) => each.queue === queue);
  const hasRoom = () => [...open].filter(({ slow }) => !slow).length < AT_ONCE;

  /** One mail at a time for each person, so that a slow address holds one connection. */
  async function next(queue) {
    const busy = openOf(queue).map(({ user_id }) => user_id);
    return busy.length < MOST_OPEN && !stopping ? queue.next(db, busy) : undefined;
  }

  /** Resolves when the attempt has ended, or has turned out slow. */
  async function start(queue, row, round) {
    const attempt = { queue, user_id: row.user_id };
    open.add(attempt);
    attempt.done = deliver(services, queue, row, round)
      .catch((err) => {
        log.error({ err }, 'mail queue failed');
        pause.lengthen(round);
      })
      .finally(() => open.delete(attempt));
    await within(SLOW_MS, attempt.done);
    attempt.slow = true;
    wake();
  }

  async function sendDue() {
    for (const queue of [codes, updates]) {
      while (hasRoom() && !pause.isOn()) {
        const row = await next(queue);
        if (!row || pause.isOn()) break;
        start(queue, row, pause.round());
      }
      if (!hasRoom()) return;
    }
  }

  /**
   * During a pause, tries a code and then an update, in case it is only that code which is refused.
   * A code shortens the wait, and a new one is tried at once. Resolves to whether any mail is due.
   */
  async function probe() {
    const round = pause.round();
    const code = await next(codes);
    const isTime = pause.hasWaited(code && codes.longestWait);
    if (code && (isTime || code.failures === 0)) await start(codes, code, round);
    const update = await next(updates);
    if (update && isTime) await start(updates, update, round);
    return Boolean(code ?? update);
  }

  async function sendAll(isHeld) {
    while (isHeld() && !stopping) {
      const isWaiting = pause.isOn() ? await probe() : await sendDue();
      if (!isWaiting && open.size === 0) return;
      await nap(POLL_MS.sending);
    }
    await within(STOP_MS, allEnded());
  }

  const allEnded = () => Promise.all([...open].map(({ done }) => done));

  async function run() {
    listen();
    while (!stopping) {
      try {
        // Looking first spares an idle database any write.
        if ((await next(codes)) ?? (await next(updates))) await withLease(sendAll);
        if (!stopping) await nap(POLL_MS.idle);
      } catch (err) {
        log.error({ err }, 'mail queue failed');
        if (!stopping) await nap(POLL_MS.failing);
      }
    }
    breakingOff.abort();
    await allEnded();
  }

  const running = run();
  return {
    wake: () => wake(),
    stop() {
      stopping = true;
      wake();
      return running;
    },
  };
}
