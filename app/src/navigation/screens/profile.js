import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';

export const profileScreens = {
  Profile: [ProfileScreen, 'profile', { tab: 'account-circle' }],
  ChangePassword: [ChangePasswordScreen, 'profile/password', { over: 'Profile' }],
  Privacy: [PrivacyScreen, 'profile/privacy', { over: 'Profile' }],
};
