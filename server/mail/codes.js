import { issueCode, markUndelivered } from '../accounts/codes.js';
import { findOperator } from '../operator/queries.js';
import { composeMail } from './compose.js';

const WORDING = { reset: 'resetCode', mail_updates: 'updatesCode' };

/** Mails codes without holding up a reply. Closing `app` waits for those on their way. */
export function codeMailer(app, { db, sendMail }) {
  const sending = new Set();
  app.addHook('onClose', () => Promise.all(sending));

  function inBackground(user, purpose, work) {
    const failed = (err) => app.log.error({ err, user_id: user.id }, `${purpose} mail failed`);
    const done = work.catch(failed).finally(() => sending.delete(done));
    sending.add(done);
  }

  async function send(user, purpose, issued) {
    if (!issued.code) return;
    try {
      const word = (text) => text.mail[WORDING[purpose]](issued);
      await sendMail(composeMail(user, await findOperator(db), word));
    } catch (error) {
      await markUndelivered(db, issued);
      throw error;
    }
  }

  /** Resolves as `issueCode` does, before the mail is sent. */
  return function mailCode(user, purpose) {
    const issuing = issueCode(db, user.id, purpose);
    inBackground(
      user,
      purpose,
      issuing.then((issued) => send(user, purpose, issued)),
    );
    return issuing;
  };
}
