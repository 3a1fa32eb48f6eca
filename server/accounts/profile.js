import { mailCodeForm, profileForm } from '../../domain/account.js';
import { message } from '../../domain/rule.js';
import { invalid } from '../http/errors.js';
import { accepted } from '../http/input.js';
import { dropQueued, queueSummaries } from '../mail/queue.js';
import { endCodes, findCode } from './codes.js';
import { findProfile, lockUser, updateProfile } from './users.js';

/** Sign-up does not prove an address, so updates start only with a code that was mailed to it. */
async function requireCode(db, id, body) {
  const { code } = accepted(mailCodeForm, body);
  if (await findCode(db, id, 'mail_updates', code)) return;
  // The first half of a double tap has just used the code.
  if ((await findProfile(db, { id }))?.mail_updates) return;
  throw invalid({ code: message('wrongCode') });
}

/** Changes all that `body` gives, or nothing. Resolves to the profile, unless it has gone. */
export async function changeProfile(db, id, body) {
  const { full_name = null, phone = null } = accepted(profileForm, body);
  const { language = null, mail_updates = null } = body;
  if (mail_updates && !(await findProfile(db, { id }))?.mail_updates) {
    await requireCode(db, id, body);
  }
  return db.transaction(async (tx) => {
    const before = await lockUser(tx, { id });
    if (mail_updates && !before?.mail_updates) {
      await endCodes(tx, id, 'mail_updates');
      await queueSummaries(tx, id);
    }
    if (mail_updates === false) await dropQueued(tx, { user_id: id });
    return updateProfile(tx, { id, full_name, phone, language, mail_updates });
  });
}
