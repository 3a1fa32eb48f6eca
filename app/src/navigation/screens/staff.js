import { ChangeBookingScreen } from '../../screens/ChangeBookingScreen';
import { AddSailingScreen, EditSailingScreen } from '../../screens/SailingFormScreen';
import { SailingScreen } from '../../screens/SailingScreen';
import { SailingsScreen } from '../../screens/SailingsScreen';
import { StaffDeletionsScreen } from '../../screens/StaffDeletionsScreen';
import { StaffQueueScreen } from '../../screens/StaffQueueScreen';
import { StaffUpdateScreen } from '../../screens/StaffUpdateScreen';
import { profileScreens } from './profile';

// prettier-ignore
export const screens = {
  Queue: [StaffQueueScreen, 'queue', { tab: 'clipboard-list', query: ['list', 'status', 'route', 'open'] }],
  Sailings: [SailingsScreen, 'sailings', { tab: 'ferry' }],
  Deletions: [StaffDeletionsScreen, 'deletions', { tab: 'account-remove' }],
  ...profileScreens,
  StaffUpdate: [StaffUpdateScreen, 'queue/:id'],
  ChangeBooking: [ChangeBookingScreen, 'queue/:id/change', { over: 'StaffUpdate' }],
  AddSailing: [AddSailingScreen, 'sailings/new', { over: 'Sailings' }],
  Sailing: [SailingScreen, 'sailings/:id', { over: 'Sailings' }],
  EditSailing: [EditSailingScreen, 'sailings/:id/edit', { over: 'Sailing' }],
};
