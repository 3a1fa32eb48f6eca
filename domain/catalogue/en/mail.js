import { LONG_CODE_HOURS, RESET_CODE_MINUTES, spacedCode } from '../../account.js';

export const mail = {
  resetCode: ({ code, longCode }) => ({
    subject: 'Your Seberang password reset code',
    body: `Your code is ${code}

Enter it in the Seberang app within ${RESET_CODE_MINUTES} minutes to choose a new password.

If the app refuses it, enter this long code instead. It works for ${LONG_CODE_HOURS} hours:
${spacedCode(longCode)}

Give these codes to no one. If you did not ask for them, ignore this e-mail. Your password is unchanged.`,
  }),
  updatesCode: ({ code }) => ({
    subject: 'Your Seberang code for e-mail updates',
    body: `Your code is ${code}

Enter it in the Seberang app within ${RESET_CODE_MINUTES} minutes to get news of your shipments at this address.
If you did not ask for it, ignore this e-mail. No updates will be sent.`,
  }),

  updateSubject: ({ plate, title, booking_code }) => `${plate}: ${title} (${booking_code})`,
  summary: 'E-mail updates are on. This is where your booking stands.',
  detail: (label, value) => `${label}: ${value}`,
  statusNow: (status) => `Status now: ${status}`,
  ready: (port) => `Your vehicle is ready to collect at ${port}.`,
  hours: 'Opening hours',
  phone: 'Phone',
  link: 'Your booking',
  howToStop:
    'The Seberang app has the whole timeline. To stop these e-mails, turn off e-mail updates on Profile.',
};
