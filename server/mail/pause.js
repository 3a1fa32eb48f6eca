import { MINUTE } from '../db/values.js';

const FIRST_WAIT_MS = 5000;
const LONGEST_PAUSE_MS = 15 * MINUTE;
/** So many new mails put off in a row show trouble at the mail server, whatever it says. */
const PUT_OFF_IN_A_ROW = 5;

/** 5 seconds after the first failure, and three times as long after each further one. */
export const waitAfter = (failures, longest) =>
  Math.min(FIRST_WAIT_MS * 3 ** (failures - 1), longest);

/** What the mail server's answers say about the service as a whole, and how long to leave it be. */
export function servicePause(log) {
  let pauses = 0;
  let since;
  let putOff = 0;
  let accepted = 0;
  // For each mail that met a refusal of the service, how many had been accepted by then.
  const acceptedBefore = new Map();

  /** Mails that were on their way together, in one `round`, lengthen the pause only once. */
  function lengthen(round) {
    if (round !== pauses) return;
    pauses += 1;
    since = Date.now();
    log.error({ wait_ms: waitAfter(pauses, LONGEST_PAUSE_MS) }, 'mail paused');
  }

  return {
    isOn: () => pauses > 0,
    round: () => pauses,
    lengthen,

    /** A clock that was put back ends the wait, since it no longer says how long that has been. */
    hasWaited(longest = LONGEST_PAUSE_MS) {
      const waited = Date.now() - since;
      return waited < 0 || waited >= waitAfter(pauses, longest);
    },

    /** A mail that was on its way before the pause began does not end it. */
    accepted(key, round) {
      if (round > 0 && pauses > 0) log.info('mail resumed');
      if (round > 0) pauses = 0;
      putOff = 0;
      accepted += 1;
      acceptedBefore.delete(key);
    },

    putOff(round) {
      if (++putOff >= PUT_OFF_IN_A_ROW) lengthen(round);
    },

    /** A mail that meets a refusal of the service again, while others go, is itself the cause. */
    isOnlyAbout(key) {
      if (pauses === 0 && acceptedBefore.get(key) < accepted) return true;
      acceptedBefore.set(key, accepted);
      return false;
    },
  };
}
