import { CODE_TRIES, CODES_A_DAY, LONG_CODE_HOURS, RESET_CODE_MINUTES } from '../../account.js';

export const reset = {
  title: 'Set a new password',
  body: (email) =>
    `If ${email} has an account, its code comes by e-mail and works for ${RESET_CODE_MINUTES} minutes.`,
  code: 'Code from the e-mail',
  limits: `Code not working? Use the long code in our e-mail, which works for ${LONG_CODE_HOURS} hours.\nA code allows ${CODE_TRIES} wrong tries. We send at most one a minute and ${CODES_A_DAY} a day.`,
  alreadySet: 'If you have already saved a new password, sign in with it.',
  resend: 'Send a new code',
  resendIn: (seconds) => `Send a new code in ${seconds} s`,
  resent: (email) => `New code requested for ${email}`,
  done: 'Password changed. You are signed in.',
};
