import { PASSWORD_LENGTH } from '../../account.js';

export const auth = {
  signIn: 'Sign in',
  signUp: 'Create account',
  signInGreeting: 'Welcome back',
  signUpGreeting: 'Welcome aboard',
  toSignUp: 'New here? Create an account',
  toSignIn: 'Have an account? Sign in',
  forgot: 'Forgot password?',
  phoneExample: 'e.g. 012-345 6789',
  emailExample: 'name@example.com',
  passwordHint: `At least ${PASSWORD_LENGTH.least} characters`,
  signUpSubject: (email) => `the new account for ${email}`,
  didYouMean: (email) => `Did you mean ${email}?`,
  useSpelling: 'Use this address',
  alreadyYours: 'If that account is yours, sign in to it.',
  expired: 'Your session has ended. Sign in again to pick up where you left off.',
};
