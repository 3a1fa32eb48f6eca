import { CODE_TRIES, CODES_A_DAY, LONG_CODE_HOURS } from '../../account.js';
import { formatPrice } from '../../money.js';

const inMinutes = (minutes) => (minutes > 1 ? `${minutes} minutes` : 'a minute');

/** Why a call failed, by code. */
export const errors = {
  // Said by the app
  unreachable: "We couldn't reach Seberang. Check your connection and try again.",
  broken: 'Something went wrong on our side. Please try again.',
  unknown: "We didn't get an answer, and will check whether it was saved. You need not repeat it.",
  unsaved: 'Not saved. Please try again.',
  asWorded: ({ words }) => words,

  // Any call
  notHttp: 'The request is not valid HTTP',
  tooSlow: 'The request took too long to send',
  headersTooLarge: 'The address or headers are too long',
  bodyTooLarge: ({ kilobytes }) => `That is too much to send at once: the limit is ${kilobytes} KB`,
  notJson: 'Send the details as JSON, with the type application/json',
  notJsonObject: 'Send the details as a JSON object',
  fieldMissing: 'This field is required',
  notText: 'Send this once, as text',
  notFlag: 'Send true or false',
  notUuid: 'Send a UUID',
  notAChoice: ({ choices }) => `Use one of: ${choices.join(', ')}`,
  wrongShape: 'This field does not take that kind of value',
  severalFields: 'Some details need correcting',
  addressNotFound: 'That address was not found',
  recordNotFound: 'That record was not found',
  tooManyRequests: ({ minutes }) =>
    `Too many requests from your network. Try again in ${inMinutes(minutes)}`,
  tooManyFromDevice: ({ minutes }) =>
    `Too many requests from this device. Try again in ${inMinutes(minutes)}`,
  busy: 'Many people are signing in just now. Try again shortly',
  internal: 'Something went wrong on our side. Please try again',
  unavailable: 'The service is unavailable just now. Try again shortly',

  // Accounts
  unauthenticated: 'Please sign in to continue',
  accountDeleted: 'This account has been deleted',
  badCredentials: 'The e-mail or password is not right',
  tooManySignIns: ({ minutes }) =>
    `Too many failed sign-ins. Try again in ${inMinutes(minutes)}, or use "Forgot password?"`,
  forbidden: ({ role }) => `Only a ${role} account can do this`,
  emailTaken: 'An account with this e-mail already exists',
  wrongPassword: 'That is not your current password',
  wrongCode: `That code is wrong or has expired. After ${CODE_TRIES} wrong tries, ask for a new one`,
  wrongResetCode: `That code is wrong or has expired. After ${CODE_TRIES} wrong tries, use the long code from an e-mail of the last ${LONG_CODE_HOURS} hours`,
  tooManyCodes: ({ minutes }) =>
    `We send at most ${CODES_A_DAY} codes a day. Try again in ${minutes > 60 ? `${Math.ceil(minutes / 60)} hours` : inMinutes(minutes)}`,
  deviceTokenMissing: 'Enter the device token',

  // Deletion
  deletionNotFound: 'That deletion request was not found',
  activeShipment:
    'This customer has an active shipment. Their data can be deleted once it is collected or cancelled',

  // Bookings
  bookingNotFound: 'That booking was not found',
  duplicateRequest: 'This booking has already been made',
  fareChanged: ({ price }) =>
    `The fare has changed to ${formatPrice(price)}. Check it and confirm again`,
  cannotCancel: 'This booking can no longer be cancelled',
  wrongStep: "That step does not follow from this booking's current status",
  tooManyBookings: ({ most }) =>
    `You have reached the limit of active bookings (${most}). Book again once one is collected or cancelled`,
  cannotChange: "This can't be changed at this stage of the shipment",
  needsNewBooking: 'A different route or type of vehicle needs a new booking',
  stale: 'This booking was changed meanwhile. Check it and save again',
  revision: 'Send the revision of the booking, as a whole number',
  oneSearch: 'Use only one of q, search and customer',
  portWithList: 'Send port and list together',
  pageSize: ({ most }) => `Use a whole number from 1 to ${most}`,
  cursor: 'Use the next_cursor of the page before',

  // Sailings
  sailingNotFound: 'That sailing was not found',
  sailingOtherRoute: 'That sailing is on another route',
  sailingWithDispatch: 'A sailing can be given only with Dispatched',
  sailingNotDeparted: 'This ship has not departed yet',
  sailingDeparted: 'This ship has already departed',
  sailingArrived: 'This ship has already arrived',
  sailingHasVehicles: 'This sailing has vehicles on it. Move them to another ship first',
  notIdList: 'Send a list of booking ids',
  tooManyIds: ({ most }) => `Send at most ${most} vehicles at a time`,
};
