import { updateProfile } from '../../accounts/users.js';
import { kyselyOf } from '../../db/bare.js';
import { mailsTo, queueEmptied } from './mail-updates.js';

/** A new customer whose e-mail updates are on. */
export async function signUpForMail({ db, signUp }) {
  const user = await signUp();
  await updateProfile(db, user.profile.id, { mail_updates: true });
  return user;
}

/**
 * Keeps mail in the queue, as if another process held the lease. Resolves to `send(user)`, which
 * lets it go and resolves to the subject and text of each mail that the user has had.
 */
export async function holdMail({ db, mails }) {
  const leaseUntil = (expires_at) =>
    kyselyOf(db).updateTable('mail_lease').set({ holder: 'another', expires_at }).execute();
  await leaseUntil('9999');
  return async (user) => {
    await leaseUntil('');
    await queueEmptied(db);
    return mailsTo(mails, user).map(({ subject, text }) => `${subject}\n${text}`);
  };
}
