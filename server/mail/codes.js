import { codeRetries, finishCode, makeCode, nextCode } from '../accounts/code-queue.js';
import { findProfile } from '../accounts/users.js';
import { MINUTE } from '../db/values.js';
import { findOperator } from '../operator/queries.js';
import { composeMail } from './compose.js';

const WORDING = { reset: 'resetCode', mail_updates: 'updatesCode' };

/** The queue of codes, as delivery.js takes it. */
export const codes = {
  ...codeRetries,
  next: nextCode,
  finish: finishCode,
  // About two hours, which outlasts an hourly quota. After that nobody is waiting for it.
  longestWait: 5 * MINUTE,
  mostFailures: 30,
  // Somebody is waiting, so even a refusal of the whole service counts towards giving up.
  goesStale: true,
  describe: ({ id, user_id, purpose }) => ({ key: id, name: purpose, ids: { user_id } }),

  async compose({ db }, waiting) {
    const made = await makeCode(db, waiting);
    const user = made && (await findProfile(db, { id: waiting.user_id }));
    if (!user) return;
    const word = (text) => text.mail[WORDING[waiting.purpose]](made);
    return { mail: composeMail(user, await findOperator(db), word) };
  },
};
