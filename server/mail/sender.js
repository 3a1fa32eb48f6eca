import { setTimeout as sleep } from 'node:timers/promises';
import { nextDue, postponeMail, removeMail } from '../bookings/mail-queue.js';
import { DAY, MINUTE } from '../db/values.js';
import { mailLease } from './lease.js';
import { composeUpdate } from './updates.js';

const POLL_MS = 1000;
const RETRY_MS = { least: 5000, most: 15 * MINUTE };
const GIVE_UP_MS = 3 * DAY;

const ageOf = ({ created_at }) => Date.now() - Date.parse(created_at);
const retryAfter = (queued) => Math.min(Math.max(ageOf(queued) / 2, RETRY_MS.least), RETRY_MS.most);

/** Whether the mail server refused this one mail, and so may take the next. */
const isAboutOneMail = ({ command }) => command === 'RCPT TO' || command === 'DATA';

/** Sends the queued e-mail updates, one at a time, until the returned `stop()` is called. */
export function startMailSender({ db, sendMail, log }) {
  const withLease = mailLease(db);
  const stopping = new AbortController();
  const { signal } = stopping;
  // A mail that was sent but could not be taken off the queue is not sent again.
  let lastSent;

  async function send(queued) {
    const mail = await composeUpdate(db, queued);
    if (mail && mail.id !== lastSent) await sendMail(mail);
    lastSent = mail?.id;
  }

  /** Resolves to false when the next mail would fail too. */
  async function settle(queued) {
    const { booking_id } = queued;
    try {
      if (ageOf(queued) < GIVE_UP_MS) await send(queued);
      else log.error({ booking_id }, 'update mail given up');
    } catch (err) {
      log.error({ err, booking_id }, 'update mail failed');
      await postponeMail(db, queued, retryAfter(queued));
      return isAboutOneMail(err);
    }
    await removeMail(db, queued);
    return true;
  }

  /** Resolves to how long to wait before the next round. */
  async function sendDue(isHeld) {
    while (isHeld() && !signal.aborted) {
      const queued = await nextDue(db);
      if (!queued) break;
      if (!(await settle(queued))) return RETRY_MS.least;
    }
    return POLL_MS;
  }

  async function round() {
    try {
      // Looking first spares an idle database any write.
      return ((await nextDue(db)) && (await withLease(sendDue))) ?? POLL_MS;
    } catch (err) {
      log.error({ err }, 'mail queue failed');
      return RETRY_MS.least;
    }
  }

  async function run() {
    while (!signal.aborted) await sleep(await round(), null, { signal }).catch(() => {});
  }

  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
