import { CODE_TRIES, CODES_A_DAY, LONG_CODE_HOURS } from '../../../account.js';
import { inMinutes } from './calls.js';

const inHoursOrMinutes = (minutes) =>
  minutes > 60 ? `${Math.ceil(minutes / 60)} hours` : inMinutes(minutes);

export const accounts = {
  nameTooShort: ({ least }) => `Enter your full name, at least ${least} characters`,
  nameNeedsLetter: 'A name needs at least one letter',
  email: 'Enter an e-mail address like name@example.com',
  passwordMissing: 'Enter your password',
  passwordTooShort: ({ least }) => `Use at least ${least} characters`,
  samePassword: 'Choose a password that differs from your current one',
  commonPassword: 'That password is too common for a staff account. Try a few unrelated words',
  phoneMissing: 'Enter your mobile number',
  phone: 'Enter a Malaysian mobile number, like 012-345 6789',
  phoneCharacters: 'Enter one mobile number, using digits only',
  resetCode: ({ length }) => `Enter the ${length}-digit code from the e-mail`,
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
    `We send at most ${CODES_A_DAY} codes a day. Try again in ${inHoursOrMinutes(minutes)}`,
  tooManyToday: ({ most, minutes }) =>
    `You have reached the limit of new bookings in a day (${most}). Try again in ${inHoursOrMinutes(minutes)}`,
  tooManyChanges: ({ role, count }) =>
    role === 'staff'
      ? `Staff have changed this booking ${count} times, and it takes no more changes. Its status can still be moved`
      : `You have changed this booking ${count} times, and it takes no more changes. Please contact us for help`,
  tooManyNotes: ({ most }) =>
    `This booking has reached its limit of ${most} notes. A note can still go with its next status`,
  deviceTokenMissing: 'Enter the device token',
  accountIds: ({ most }) => `Send a list of at most ${most} account ids`,
  deletionNotFound: 'That deletion request was not found',
  activeShipment:
    'This customer has an active shipment. Their data can be deleted once it is collected or cancelled',
};
