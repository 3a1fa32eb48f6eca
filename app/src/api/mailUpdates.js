import { rememberCodeRequest } from '../stores/codeRequests';
import { useProfileWrite } from './account';
import { call } from './client';
import { useWriteWithoutId } from './useWrite';

/** The writes that switch e-mail updates. `turnOn` takes `{ code }`. */
export const useMailWrites = () => ({
  // Safe to repeat, since a new code leaves the one before it valid.
  requestCode: useWriteWithoutId({
    request: (body) => call('post', '/me/mail-code', { body }),
    store: () => rememberCodeRequest('mail_updates'),
    subject: (_, text) => text.mailUpdates.codeSubject,
  }),
  turnOn: useProfileWrite((_, text) => text.mailUpdates.onSubject, { mail_updates: true }),
  turnOff: useProfileWrite((_, text) => text.mailUpdates.offSubject, { mail_updates: false }),
});
