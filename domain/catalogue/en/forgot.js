export const forgot = {
  title: 'Forgot password',
  body: "Enter your account's e-mail and we'll send you a code to set a new password.",
  wrongAddress:
    'Signed up with a mistyped address, or lost access to it? Contact us to correct it.',
  haveCode: 'I have a code',
  send: 'Send code',
};
