import { expect } from './client.js';
import { rowsOf } from './databases.js';
import { codeIn } from './mailbox.js';
import { eventually } from './time.js';

export const mailsTo = (mails, { profile }) => mails.filter(({ to }) => to === profile.email);

/** Resolves to the code, which it takes out of `mails`. */
export async function fetchMailCode(mails, user) {
  await expect(user.post('/me/mail-code'), 202);
  const mail = await eventually(() =>
    mailsTo(mails, user).find(({ subject }) => /code|Kod/.test(subject)),
  );
  mails.splice(mails.indexOf(mail), 1);
  return codeIn(mail);
}

export async function turnOnUpdates(mails, user) {
  const code = await fetchMailCode(mails, user);
  await expect(user.patch('/me', { mail_updates: true, code }), 200);
}

/** Waits until all that was queued has been sent or dropped. */
export const queueEmptied = (db) =>
  eventually(async () => (await rowsOf(db, 'mail_queue')).length === 0);

/** The same for codes. */
export const codesSent = (db) =>
  eventually(async () => (await rowsOf(db, 'mailed_codes')).every(({ due_at }) => !due_at));

export const titleOf = ({ subject }) => /: (.*) \(RR/.exec(subject)[1];
