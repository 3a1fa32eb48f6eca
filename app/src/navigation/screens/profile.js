import { ChangePasswordScreen } from '../../screens/ChangePasswordScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';

export const profileScreens = {
  Profile: [ProfileScreen, 'profile', { tab: 'account-circle' }],
  ChangePassword: [ChangePasswordScreen, 'profile/password', { over: 'Profile' }],
  Privacy: [PrivacyScreen, 'profile/privacy', { over: 'Profile' }],
};
