import { savedStore } from './savedStore';

const NOTHING_SEEN = {
  /** Whether the customer's bookings have been read once on this device. Until then, nothing is news. */
  started: false,
  /** By active booking's id, the last entry announced: its `revision`, or its `status` if given. */
  seen: {},
  /** By id, the last revision of the latest bookings to end. Only a higher one brings one back. */
  ended: {},
};

export const useNotifications = savedStore('notices', {
  installId: null,
  asked: false,
  ...NOTHING_SEEN,
});

export const forgetSeen = () => useNotifications.setState(NOTHING_SEEN);
