/** The stages of a shipment that runs to its end, in order. */
export const STAGES = ['confirmed', 'received_at_port', 'dispatched', 'arrived', 'collected'];
export const STATUSES = [...STAGES, 'cancelled'];

export const PAST_STATUSES = ['collected', 'cancelled'];
export const ACTIVE_STATUSES = STATUSES.filter((status) => !PAST_STATUSES.includes(status));

export const isActive = (status) => ACTIVE_STATUSES.includes(status);

/** Every status but the first is reached from exactly one other. */
const PREVIOUS = {
  received_at_port: 'confirmed',
  dispatched: 'received_at_port',
  arrived: 'dispatched',
  collected: 'arrived',
  cancelled: 'confirmed',
};

/** The status a booking must be in to move to `status`; undefined when nothing leads there. */
export const previousStatus = (status) => PREVIOUS[status];

/** The moves open to staff. */
export const nextStatuses = (status) => STATUSES.filter((next) => PREVIOUS[next] === status);

/** Cancelling is the only move open to a customer. */
export const canCancel = (status) => status === PREVIOUS.cancelled;
