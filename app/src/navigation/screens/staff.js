import { ChangeBookingScreen } from '../../screens/change/ChangeBookingScreen';
import { AddSailingScreen, EditSailingScreen } from '../../screens/sailings/SailingFormScreen';
import { SailingScreen } from '../../screens/sailings/SailingScreen';
import { SailingsScreen } from '../../screens/sailings/SailingsScreen';
import { StaffDeletionsScreen } from '../../screens/account/StaffDeletionsScreen';
import { StaffQueueScreen } from '../../screens/desk/StaffQueueScreen';
import { StaffUpdateScreen } from '../../screens/desk/StaffUpdateScreen';
import { profileScreens } from './profile';

// prettier-ignore
export const screens = {
  Queue: [StaffQueueScreen, 'queue', { tab: 'clipboard-list', query: ['list', 'status', 'route', 'open'], ahead: ['Sailings', 'Profile'] }],
  Sailings: [SailingsScreen, 'sailings', { tab: 'ferry' }],
  Deletions: [StaffDeletionsScreen, 'deletions', { tab: 'account-remove' }],
  ...profileScreens,
  StaffUpdate: [StaffUpdateScreen, 'queue/:id'],
  ChangeBooking: [ChangeBookingScreen, 'queue/:id/change', { over: 'StaffUpdate' }],
  AddSailing: [AddSailingScreen, 'sailings/new', { over: 'Sailings' }],
  Sailing: [SailingScreen, 'sailings/:id', { over: 'Sailings' }],
  EditSailing: [EditSailingScreen, 'sailings/:id/edit', { over: 'Sailing' }],
};
