import { accounts } from './accounts.js';
import { bookings } from './bookings.js';
import { calls } from './calls.js';
import { sailings } from './sailings.js';

/** The words for each code that a rule or a refusal can give. */
export const messages = { ...accounts, ...bookings, ...calls, ...sailings };
