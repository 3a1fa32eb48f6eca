import { CODES_A_DAY, RESET_CODE_MINUTES } from '../../account.js';

export const mailUpdates = {
  title: 'E-mail updates',
  on: 'On. They normally arrive within minutes.',
  off: 'Off. Turn them on to hear within minutes, even with the app closed.',
  offer: 'Get updates by e-mail',
  why: 'Hear of a delay or an arrival with the app closed',
  what: 'We e-mail you each status change, correction, note or new date from the port, normally within minutes. The first e-mails say where your active bookings stand.',
  confirmFirst: (email) => `To confirm that it is yours, we first send a code to ${email}.`,
  send: 'Send code',
  haveCode: 'I have a code',
  enterCode: (email) =>
    `Look for the code at ${email}, in the spam folder too. It works for ${RESET_CODE_MINUTES} minutes.`,
  code: 'Code from the e-mail',
  limits: `We send at most one code a minute and ${CODES_A_DAY} a day.`,
  resent: 'New code requested',
  turnOn: 'Turn on e-mail updates',
  turnOff: {
    title: 'Turn off e-mail updates?',
    body: 'We will stop e-mailing you news of your shipments. Turning them on again takes a new code.',
    confirm: 'Yes, turn them off',
    keep: 'Keep them on',
  },
  inThisLanguage: 'Get e-mails in English',
  languageNow: 'They now come in Malay.',
  nowOn: 'E-mail updates are on',
  nowOff: 'E-mail updates are off',
  codeSubject: 'your request for a code',
  onSubject: 'turning on e-mail updates',
  offSubject: 'turning off e-mail updates',
};
