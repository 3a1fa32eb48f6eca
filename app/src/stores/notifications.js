import { savedStore } from './savedStore';

const NOTHING_SEEN = {
  /** Whether the customer's bookings have been read once on this device. Until then, nothing is news. */
  started: false,
  /** An active booking's id to the revision last announced. Release 0.1.0 saved a status instead. */
  seen: {},
  /** The ids of the latest bookings to end, so that a slow reply cannot bring one back as new. */
  ended: [],
};

export const useNotifications = savedStore('notices', {
  installId: null,
  asked: false,
  ...NOTHING_SEEN,
});

export const forgetSeen = () => useNotifications.setState(NOTHING_SEEN);
