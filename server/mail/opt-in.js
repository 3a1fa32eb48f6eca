import { mailCodeForm } from '../../domain/account.js';
import { message } from '../../domain/rule.js';
import { endCodes, findCode } from '../accounts/codes.js';
import { findProfile, lockUser } from '../accounts/users.js';
import { dropQueued, queueSummaries } from '../bookings/mail-queue.js';
import { invalid } from '../http/errors.js';
import { accepted } from '../http/input.js';

/** Sign-up does not prove an address, so updates start only with a code that was mailed to it. */
export async function requireMailCode(db, id, body) {
  const areOn = async () => (await findProfile(db, { id }))?.mail_updates;
  if (await areOn()) return;
  if (await findCode(db, id, 'mail_updates', accepted(mailCodeForm, body).code)) return;
  // The first half of a double tap may just have used the code.
  if (!(await areOn())) throw invalid({ code: message('wrongCode') });
}

/** Starts or stops a user's mail. Call it before `mail_updates` is stored. */
export async function switchMail(tx, id, mail_updates) {
  const before = await lockUser(tx, { id });
  if (mail_updates === false) await dropQueued(tx, { user_id: id });
  if (mail_updates && !before?.mail_updates) {
    await endCodes(tx, id, 'mail_updates');
    await queueSummaries(tx, id);
  }
}
