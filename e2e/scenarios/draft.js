import assert from 'node:assert/strict';
import { dropoffWindow } from '../../domain/dates.js';
import { english } from '../../domain/test/english.js';
import {
  asCustomer,
  backToHome,
  enterPassword,
  fillVehicle,
  KLANG_TO_KUCHING,
  seeStatus,
  signIn,
  signOut,
  slowRefreshes,
  toReview,
  toVehicleStep,
} from '../support/steps.js';
import { eventually } from '../support/user.js';

const DAY_MS = 86_400_000;
const UNSURE = 'Your booking may have gone through';

export default {
  async 'bad vehicle details are named at their fields, and nothing typed is lost'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.type('Registration plate', 'Putrajaya 1234');
    await user.type('Note (optional)', 'x'.repeat(201));
    await user.see('201/200');
    await user.tap('Review booking');
    await user.see(
      /Choose a size class.*2 to 10.*full plate in the note.*Enter the make.*Enter the model.*Enter the colour.*at most 200/s,
    );
    await user.seeValue('Registration plate', 'Putrajaya 1234');
    await user.seeValue('Note (optional)', 'x'.repeat(201));
  },

  async 'the plate is tidied on leaving it, not per keystroke'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.type('Registration plate', 'abc 1234');
    await user.seeValue('Registration plate', 'abc 1234');
    await user.leave('Registration plate');
    await user.seeValue('Registration plate', 'ABC1234');
  },

  async 'the day picked is the day booked, and notes stay text'(scene) {
    const { user, world } = scene;
    const { latest } = dropoffWindow();
    const note = '<b>kunci</b> & "100%"';
    await asCustomer(scene);
    await user.tap('New shipment');
    await user.tap(KLANG_TO_KUCHING);
    await user.pickDate(latest);
    await user.tap('Continue');
    await fillVehicle(user);
    await user.type('Note (optional)', note);
    await user.tap('Review booking');
    await user.see(`Drop-off\n${english.date(latest)}`);
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    await user.see(note);
    assert.equal((await world.bookings())[0].dropoff_date, latest);
  },

  async 'a draft survives a restart, and goes when discarded'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toReview(user);
    await user.restart();
    await user.tap('Continue booking');
    await user.see(/Check your booking.*Honda City.*Sedan.*ABC1234.*White/s);
    await user.tap('Edit vehicle');
    await user.seeValue('Make', 'Honda');
    await user.tap('Discard draft');
    await user.tap('Yes, discard');
    await user.see('No active shipments');
    await user.restart();
    await user.see('No active shipments');
    await user.seeNo('unfinished booking');
  },

  async 'a date that lapsed overnight is flagged before Confirm'(scene) {
    const { user, world } = scene;
    await world.addSailing();
    await asCustomer(scene);
    await toReview(user);
    await user.seeParts('expected-sailing', [/./]);
    await world.shiftClock(DAY_MS);
    await user.restart();
    await user.tap('Continue booking');
    await user.see('The drop-off date must be tomorrow or later');
    await user.seeParts('expected-sailing', []);
  },

  async "the server's refusal of a field leads to that field"(scene) {
    const { user, world } = scene;
    await world.shiftClock(-2 * DAY_MS);
    await asCustomer(scene);
    await toReview(user);
    await user.tap('Confirm booking');
    await user.see(/Preferred drop-off date.*must be tomorrow or later/s);
    assert.deepEqual(await world.bookings(), []);
  },

  async 'an active plate is stopped at its field, until its other booking is cancelled'(scene) {
    const { user } = scene;
    const { booking } = await asCustomer(scene, { plate: 'ABC1234' });
    await toVehicleStep(user);
    await fillVehicle(user);
    await user.tap('Review booking');
    await user.tap(`View ${booking.booking_code}`);
    await user.tap('Cancel booking');
    await user.tap('Yes, cancel it');
    await seeStatus(user, 'Cancelled');
    await user.tap('Back');
    await user.seeValue('Registration plate', 'ABC1234');
    await user.seeNo('already has an active shipment');
  },

  async 'a plate that the server refused as active is cleared once it is freed elsewhere'(scene) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await toReview(user);
    await user.seeEnabled('Confirm booking');
    const booking = await world.book(customer, { plate: 'ABC1234' });
    await user.tap('Confirm booking');
    await user.see('already has an active shipment');
    await world.move(booking, ['cancelled']);
    await user.seeNo('already has an active shipment');
    await user.seeValue('Registration plate', 'ABC1234');
  },

  async 'a note goes with its car when an earlier vehicle is picked'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await world.move(booking, ['cancelled']);
    await toVehicleStep(user);
    await fillVehicle(user);
    await user.type('Note (optional)', 'The City has a flat battery');
    await user.tap('Saga · WXY1234');
    await user.seeValue('Note (optional)', '');
    await user.type('Note (optional)', 'Roof box');
    await user.tap('Saga · WXY1234');
    await user.tap('Review booking');
    await user.see(/Proton Saga.*Roof box/s);
  },

  async 'New shipment says that a draft is waiting, and offers a fresh start'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toReview(user);
    await backToHome(user, 3);
    await user.tap('New shipment');
    await user.see('You have a booking that is not finished');
    await user.tap('Start again');
    await user.tap(KLANG_TO_KUCHING);
    await user.tap('Continue');
    await user.seeValue('Make', '');
  },

  async 'after a session ends, the draft returns to its owner only'(scene) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await toReview(user);
    await user.seeEnabled('Confirm booking');
    await slowRefreshes(world);
    await world.endSessions(customer.email);
    await user.tap('Confirm booking');
    await user.see('Your session has ended');
    await world.mend();
    await user.seeValue('E-mail', customer.email);

    await enterPassword(user, await world.customer());
    await user.see('No active shipments');
    await user.seeNo('Honda City');
    await signOut(user);

    await signIn(user, customer);
    await user.tap('Continue booking');
    await user.see(/Check your booking.*Honda City/s);
    await user.seeNo(UNSURE);
  },

  async 'signing out, offline too, wipes the draft and the cache'(scene) {
    const { user } = scene;
    const { booking, customer } = await asCustomer(scene, {});
    await toReview(user);
    await backToHome(user, 3);
    const kept = new RegExp(['Honda', booking.booking_code, booking.id, customer.email].join('|'));
    await eventually(async () => assert.ok((await user.storage()).includes(booking.booking_code)));
    await user.setAirplaneMode(true);
    await signOut(user);
    await user.tap('Yes, sign out');
    await user.seeEnabled('Create account');
    await eventually(async () => assert.doesNotMatch(await user.storage(), kept));
  },
};
