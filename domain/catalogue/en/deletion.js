import { common } from './common.js';

export const deletion = {
  title: 'Data deletion',
  warning: 'A completed deletion cannot be undone',
  removed: [
    'Your name, e-mail, mobile number and password',
    'Your past bookings, with their plates, notes and timelines',
    'The name and number of anyone you named to collect a vehicle, and our record of who collected it',
    'Your language and e-mail settings, and any updates not yet sent',
  ],
  removedIntro: 'We will remove:',
  processTitle: 'How it works',
  process:
    'You send a request and our staff complete it. Until then your account works as usual. A request cannot be completed while you have an active shipment. Once it is completed, you are signed out everywhere.',
  submit: 'Submit request',
  confirmTitle: 'Ask us to delete your data?',
  confirmBody: 'You can withdraw the request until our staff complete it.',
  confirm: 'Yes, request deletion',
  keep: 'Keep my data',
  received: 'Deletion request received',
  subject: 'your deletion request',
  withdraw: 'Withdraw request',
  withdrawn: 'Deletion request withdrawn',
  withdrawalSubject: 'the withdrawal of your deletion request',
  done: 'Your data has been deleted',
  doneBody: 'Your account is closed, and nothing of yours is left on this device.',
  accessRemoved: 'Your access has been removed',
  accessRemovedBody: 'Your staff account is closed. If that is a mistake, ask the operator.',
  pending: 'Your request is pending',
  pendingSince: (instant) => `Sent ${common.instant(instant)}. Our staff will complete it.`,
  heldUp: 'You have an active shipment. Deletion waits until it has been collected or cancelled.',
};
