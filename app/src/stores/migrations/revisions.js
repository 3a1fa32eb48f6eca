/**
 * The lowest revision that a booking in each status can have: its number of status events. A server
 * that gave no revisions had no other timeline entries, so for its answers this is exact.
 */
export const LOWEST_REVISION = {
  confirmed: 1,
  cancelled: 2,
  received_at_port: 2,
  dispatched: 3,
  arrived: 4,
  collected: 5,
};
