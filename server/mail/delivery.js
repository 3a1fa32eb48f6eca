import { instant } from '../db/values.js';
import { waitAfter } from './pause.js';
import { cameAfterAddress, verdictOn } from './replies.js';

const MOST_COPIES = 2;

/**
 * Makes one attempt at the `row` of a `queue` (codes.js or updates.js), and records what came of it.
 * Failures are counted, not timed, so no clock can give a mail up.
 */
export async function deliver(services, queue, row, round) {
  const { db, sendMail, log, pause, signal } = services;
  const { key, name, ids } = queue.describe(row);
  let { copies, failures } = row;
  let overtaken = false;

  function giveUp(reason) {
    log.error({ ...ids, reason }, `${name} mail given up`);
    return queue.finish(db, row, false);
  }

  // Counted before it can arrive, so that the limit holds if this process is killed.
  async function beforeData(isCurrent) {
    overtaken = (await isCurrent?.()) === false || !(await queue.countCopy(db, row));
    if (overtaken) throw new Error('This mail is no longer as it was composed');
    copies += 1;
  }

  function retry(err) {
    log.error({ err, ...ids }, `${name} mail failed`);
    // An answer says that this copy was not taken. Only silence leaves that open.
    if (err.responseCode) copies = row.copies;
    const verdict = copies > row.copies ? 'later' : verdictOn(err);
    if (verdict === 'refused') return giveUp('refused');

    const isService = verdict === 'service' && !(cameAfterAddress(err) && pause.isOnlyAbout(key));
    if (!isService || queue.goesStale) failures += 1;
    if (isService) pause.lengthen(round);
    else if (row.failures === 0) pause.putOff(round);
    if (copies >= MOST_COPIES) return giveUp('unconfirmed');
    if (failures >= queue.mostFailures) return giveUp('put off');

    // The pause does the waiting for a refused service, and the mail goes to the back of the queue.
    const due_at = instant(isService ? 0 : waitAfter(failures, queue.longestWait));
    return queue.postpone(db, { ...row, copies, failures, due_at });
  }

  if (copies >= MOST_COPIES) return giveUp('unconfirmed');
  try {
    const { mail, isCurrent } = (await queue.compose(services, row)) ?? {};
    if (mail) {
      await sendMail({ ...mail, beforeData: () => beforeData(isCurrent), signal });
      pause.accepted(key, round);
    }
  } catch (err) {
    return overtaken || signal.aborted ? undefined : retry(err);
  }
  await queue.finish(db, row, true);
}
