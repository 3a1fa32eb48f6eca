import { common } from './common.js';

export const notifications = {
  about: (booking, { title, lines }) => ({
    title: `${booking.booking_code}: ${title}`,
    body: lines.join('\n') || `${common.vehicleName(booking)}, ${common.route(booking.route_id)}`,
  }),
  title: 'Notifications',
  whenOnPhone:
    'If allowed, they come within seconds while the app is open. When it is closed, your phone decides when to check, so they can be hours late or wait until you open it.',
  whenInBrowser: 'If your browser allows them, they come only while Seberang is open in a tab.',
  channel: 'Shipment updates',
  hint: 'Notifications are off',
  unasked: 'Enable notifications to hear when your shipment moves. Tracking works either way.',
  denied: 'Enable notifications for Seberang in your settings. Tracking works either way.',
  unsupported: 'This browser cannot show them. Tracking still works here.',
  enable: 'Enable notifications',
};
