import { common } from './common.js';

export const confirmation = {
  title: 'Booking confirmation',
  print: 'Print confirmation',
  printOrSave: 'Print or save confirmation',
  share: 'Share confirmation as PDF',
  failed: "Couldn't make the confirmation. Please try again.",
  booking: 'Booking',
  customer: 'Customer',
  status: 'Status',
  booked: 'Booked',
  sailing: 'Sailing',
  notReceipt: 'This is not a receipt. The fare is paid at the port.',
  asOf: (instant) =>
    `Correct on ${common.instant(instant)}, Malaysian time. Sailing dates can change; the app has the latest.`,
};
