export const forgot = {
  title: 'Forgot password',
  body: "Enter your account's e-mail and we'll send you a code to set a new password.",
  haveCode: 'I have a code',
  send: 'Send code',
};
