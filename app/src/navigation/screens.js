import { BookingDetailScreen } from '../screens/BookingDetailScreen';
import { ChangeBookingScreen } from '../screens/ChangeBookingScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { DeletionScreen } from '../screens/DeletionScreen';
import { FareCheckScreen } from '../screens/FareCheckScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { RouteScreen } from '../screens/RouteScreen';
import { AddSailingScreen, EditSailingScreen } from '../screens/SailingFormScreen';
import { SailingScreen } from '../screens/SailingScreen';
import { SailingsScreen } from '../screens/SailingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { StaffDeletionsScreen } from '../screens/StaffDeletionsScreen';
import { StaffQueueScreen } from '../screens/StaffQueueScreen';
import { StaffUpdateScreen } from '../screens/StaffUpdateScreen';
import { VehicleScreen } from '../screens/VehicleScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { stepsToResume } from '../shipment/steps';
import { savedDraft } from '../stores/draft';

const reached = (step) => () => savedDraft() && stepsToResume(savedDraft()).includes(step);
const hasEmail = (params) => params?.email;

const Profile = [ProfileScreen, 'profile', { tab: 'account-circle' }];
const ChangePassword = [ChangePasswordScreen, 'profile/password', { over: 'Profile' }];

/**
 * Each role's screens, starting with its first, as `[component, address under /app/, options]`.
 *
 * - `tab`: its icon in the tab bar, where its title is `text.tabs[name]`.
 * - `query`: the params that its address keeps, besides the path's. No other param is ever shown.
 * - `over`: the screen beneath it when it is opened by its address. By default, the first.
 * - `needs(params)`: when false, its address opens the screen beneath instead.
 * - `ahead`: the screens that usually follow, which are rendered while this one is read.
 */
// prettier-ignore
const SCREENS = {
  visitor: {
    Welcome: [WelcomeScreen, ''],
    FareCheck: [FareCheckScreen, 'fare'],
    SignIn: [SignInScreen, 'sign-in'],
    SignUp: [SignUpScreen, 'sign-up'],
    ForgotPassword: [ForgotPasswordScreen, 'forgot-password', { over: 'SignIn' }],
    ResetPassword: [ResetPasswordScreen, 'new-password', { over: 'ForgotPassword', needs: hasEmail }],
    Privacy: [PrivacyScreen, 'privacy'],
  },
  customer: {
    Home: [HomeScreen, '', { tab: 'home-variant', ahead: ['Route', 'BookingDetail'] }],
    History: [HistoryScreen, 'history', { tab: 'clipboard-text-clock', query: ['status'] }],
    Profile,
    ChangePassword,
    Route: [RouteScreen, 'book/route', { ahead: ['Vehicle'] }],
    Vehicle: [VehicleScreen, 'book/vehicle', { over: 'Route', needs: reached('Vehicle'), ahead: ['Review'] }],
    Review: [ReviewScreen, 'book/review', { over: 'Vehicle', needs: reached('Review') }],
    BookingDetail: [BookingDetailScreen, 'bookings/:id'],
    ChangeBooking: [ChangeBookingScreen, 'bookings/:id/change', { over: 'BookingDetail', query: ['part'] }],
    Deletion: [DeletionScreen, 'profile/deletion', { over: 'Profile' }],
    Privacy: [PrivacyScreen, 'profile/privacy', { over: 'Profile' }],
  },
  staff: {
    Queue: [StaffQueueScreen, 'queue', { tab: 'clipboard-list', query: ['list', 'status', 'route', 'open'] }],
    Sailings: [SailingsScreen, 'sailings', { tab: 'ferry' }],
    Deletions: [StaffDeletionsScreen, 'deletions', { tab: 'account-remove' }],
    Profile,
    ChangePassword,
    StaffUpdate: [StaffUpdateScreen, 'queue/:id'],
    ChangeBooking: [ChangeBookingScreen, 'queue/:id/change', { over: 'StaffUpdate' }],
    AddSailing: [AddSailingScreen, 'sailings/new', { over: 'Sailings' }],
    Sailing: [SailingScreen, 'sailings/:id', { over: 'Sailings' }],
    EditSailing: [EditSailingScreen, 'sailings/:id/edit', { over: 'Sailing' }],
    Privacy: [PrivacyScreen, 'profile/privacy', { over: 'Profile' }],
  },
};

/** A role's rows of the table, by name, each as one object. */
export const screensOf = (role) =>
  Object.fromEntries(
    Object.entries(SCREENS[role]).map(([name, [component, path, options]]) => [
      name,
      { name, component, path, ...options },
    ]),
  );
