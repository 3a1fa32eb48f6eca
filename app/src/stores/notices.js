import { savedStore } from './savedStore';

/** `seen` maps a booking's id to the last status that the signed-in customer knows of. */
export const useNotices = savedStore('notices', { installId: null, asked: false, seen: {} });

export const seenStatuses = () => useNotices.getState().seen;

export const markSeen = (statuses) =>
  useNotices.setState({ seen: { ...seenStatuses(), ...statuses } });

export const forgetSeen = () => useNotices.setState({ seen: {} });
