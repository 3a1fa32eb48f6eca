import { BookingDetailScreen } from '../../screens/track/BookingDetailScreen';
import { ChangeBookingScreen } from '../../screens/change/ChangeBookingScreen';
import { DeletionScreen } from '../../screens/account/DeletionScreen';
import { HistoryScreen } from '../../screens/track/HistoryScreen';
import { HomeScreen } from '../../screens/track/HomeScreen';
import { ReviewScreen } from '../../screens/book/ReviewScreen';
import { RouteScreen } from '../../screens/book/RouteScreen';
import { VehicleScreen } from '../../screens/book/VehicleScreen';
import { stepsToResume } from '../../draft/steps';
import { savedDraft } from '../../stores/draft';
import { profileScreens } from './profile';

const reached = (step) => () => savedDraft() && stepsToResume(savedDraft()).includes(step);

// prettier-ignore
export const screens = {
  Home: [HomeScreen, '', { tab: 'home-variant', ahead: ['Route', 'BookingDetail', 'History', 'Profile'] }],
  History: [HistoryScreen, 'history', { tab: 'clipboard-text-clock', query: ['status'] }],
  ...profileScreens,
  Route: [RouteScreen, 'book/route', { ahead: ['Vehicle'] }],
  Vehicle: [VehicleScreen, 'book/vehicle', { over: 'Route', needs: reached('Vehicle'), ahead: ['Review'] }],
  Review: [ReviewScreen, 'book/review', { over: 'Vehicle', needs: reached('Review') }],
  BookingDetail: [BookingDetailScreen, 'bookings/:id', { ahead: ['ChangeBooking'] }],
  ChangeBooking: [ChangeBookingScreen, 'bookings/:id/change', { over: 'BookingDetail', query: ['part'] }],
  Deletion: [DeletionScreen, 'profile/deletion', { over: 'Profile' }],
};
