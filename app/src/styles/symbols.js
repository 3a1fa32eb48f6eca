/** Each status has its own icon as well as a tone, so that colour is never the only sign. */
export const statusLooks = {
  confirmed: { icon: 'check-circle', tone: 'success' },
  received_at_port: { icon: 'anchor', tone: 'info' },
  dispatched: { icon: 'ferry', tone: 'brand' },
  arrived: { icon: 'map-marker-check', tone: 'success' },
  collected: { icon: 'key-variant', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

export const vehicleIcons = { car: 'car-side', motorcycle: 'motorbike' };

/** The same for the timeline's other entries, by kind. */
export const updateLooks = {
  amended: { icon: 'pencil', tone: 'info' },
  note: { icon: 'message-text', tone: 'info' },
  schedule: { icon: 'calendar-clock', tone: 'warning' },
  withdrawn: { icon: 'message-off', tone: 'neutral' },
  undone: { icon: 'undo', tone: 'warning' },
};

/** The arrivals that stand out from a plain date. */
export const arrivalTones = {
  missed: 'warning',
  late: 'warning',
  late_leaving: 'warning',
  no_ship: 'warning',
  ready: 'success',
};

export const sailingLooks = {
  planned: { icon: 'calendar-month', tone: 'info' },
  departed: statusLooks.dispatched,
  arrived: statusLooks.arrived,
};
