import { mailCodeForm } from '../../domain/account.js';
import { message } from '../../domain/rule.js';
import { endCodes, findCode } from '../accounts/codes.js';
import { findProfile, lockUser } from '../accounts/users.js';
import { dropQueued, queueSummaries } from '../bookings/mail-queue.js';
import { invalid } from '../http/errors.js';
import { accepted } from '../http/input.js';

const wrongCode = () => invalid({ code: message('wrongCode') });

/**
 * Sign-up does not prove an address, so updates start only with a code that was mailed to it.
 * Resolves to that code's id, unless they are on already.
 */
export async function requireMailCode(db, id, body) {
  const areOn = async () => (await findProfile(db, { id }))?.mail_updates;
  if (await areOn()) return;
  const codeId = await findCode(db, id, 'mail_updates', accepted(mailCodeForm, body).code);
  // The first half of a double tap may just have used the code.
  if (!codeId && !(await areOn())) throw wrongCode();
  return codeId;
}

/** Starts or stops a user's mail. Call it before `mail_updates` is stored. */
export async function switchMail(tx, id, mail_updates, codeId) {
  const before = await lockUser(tx, { id });
  if (mail_updates === false) await dropQueued(tx, { user_id: id });
  if (mail_updates && !before?.mail_updates) {
    if (!(await endCodes(tx, id, 'mail_updates')).includes(codeId)) throw wrongCode();
    await queueSummaries(tx, id);
  }
}
