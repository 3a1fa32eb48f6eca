import { useSaveProfile } from './account';
import { call } from './client';
import { useWrite } from './useWrite';

function useSwitch(mail_updates, subject) {
  const write = useSaveProfile(subject);
  return { ...write, send: (body, handlers) => write.send({ ...body, mail_updates }, handlers) };
}

/** The writes that switch e-mail updates. `turnOn` takes `{ code }`. */
export const useMailWrites = () => ({
  // It has no `check`, as nothing tells whether a mail went. A repeat voids no code.
  requestCode: useWrite((body) => call('post', '/me/mail-code', { body }), {
    subject: (_, text) => text.mailUpdates.codeSubject,
  }),
  turnOn: useSwitch(true, (_, text) => text.mailUpdates.onSubject),
  turnOff: useSwitch(false, (_, text) => text.mailUpdates.offSubject),
});
