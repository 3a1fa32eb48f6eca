import { savedStore } from './savedStore';

/** `seen` maps a booking's id to the last status that the signed-in customer knows of. */
export const useNotifications = savedStore('notices', { installId: null, asked: false, seen: {} });

export const seenStatuses = () => useNotifications.getState().seen;

export const markSeen = (statuses) =>
  useNotifications.setState({ seen: { ...seenStatuses(), ...statuses } });

export const forgetSeen = () => useNotifications.setState({ seen: {} });
