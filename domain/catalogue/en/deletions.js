import { common } from './common.js';

export const deletions = {
  title: 'Deletion requests',
  empty: 'No pending requests',
  emptyBody: 'Customers who ask for their data to be deleted are listed here.',
  asked: (instant) => `Asked ${common.instant(instant)}`,
  reason: 'Reason',
  heldUp: 'This customer has an active shipment, so the request has to wait.',
  complete: 'Complete deletion',
  confirmTitle: "Delete this customer's data?",
  confirmBody: (name) => `The account and bookings of ${name} will be removed for good.`,
  confirm: 'Yes, delete',
  keep: 'Not now',
  deleted: (name) => `Data of ${name} deleted`,
  withdrawn: (name) => `Not deleted: ${name} has withdrawn the request`,
  subject: (name) => `the deletion of ${name}`,
};
