import { FareCheckScreen } from '../../screens/FareCheckScreen';
import { ForgotPasswordScreen } from '../../screens/ForgotPasswordScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { ResetPasswordScreen } from '../../screens/ResetPasswordScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { SignUpScreen } from '../../screens/SignUpScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';

const hasEmail = (params) => params?.email;

// prettier-ignore
export const screens = {
  Welcome: [WelcomeScreen, ''],
  FareCheck: [FareCheckScreen, 'fare'],
  SignIn: [SignInScreen, 'sign-in'],
  SignUp: [SignUpScreen, 'sign-up'],
  ForgotPassword: [ForgotPasswordScreen, 'forgot-password', { over: 'SignIn' }],
  ResetPassword: [ResetPasswordScreen, 'new-password', { over: 'ForgotPassword', needs: hasEmail }],
  Privacy: [PrivacyScreen, 'privacy'],
};
