import { FareCheckScreen } from '../../screens/book/FareCheckScreen';
import { ForgotPasswordScreen } from '../../screens/account/ForgotPasswordScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { ResetPasswordScreen } from '../../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SignUpScreen } from '../../screens/account/SignUpScreen';
import { WelcomeScreen } from '../../screens/account/WelcomeScreen';

const hasEmail = (params) => params?.email;

// prettier-ignore
export const screens = {
  Welcome: [WelcomeScreen, '', { ahead: ['FareCheck'] }],
  FareCheck: [FareCheckScreen, 'fare'],
  SignIn: [SignInScreen, 'sign-in'],
  SignUp: [SignUpScreen, 'sign-up'],
  ForgotPassword: [ForgotPasswordScreen, 'forgot-password', { over: 'SignIn' }],
  ResetPassword: [ResetPasswordScreen, 'new-password', { over: 'ForgotPassword', needs: hasEmail }],
  Privacy: [PrivacyScreen, 'privacy'],
};
