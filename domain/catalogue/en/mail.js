import { RESET_CODE_MINUTES } from '../../account.js';

export const mail = {
  reset: (code) => ({
    subject: 'Your Seberang password reset code',
    text: `Your code is ${code}

Enter it in the Seberang app within ${RESET_CODE_MINUTES} minutes to choose a new password.
If you did not ask for it, ignore this mail. Your password is unchanged.
`,
  }),
};
