import assert from 'node:assert/strict';
import {
  asCustomer,
  card,
  fillSignUp,
  fillVehicle,
  OFFLINE,
  seeOnly,
  seeStatus,
  signIn,
  toReview,
  toVehicleStep,
} from '../support/steps.js';
import { eventually } from '../support/user.js';

export default {
  async 'check 1, Sign-up'({ user }) {
    await fillSignUp(user, '012-345 6789');
    await user.tap('Create account');
    await user.see('No active shipments');
  },

  async 'check 2, Phone validation'({ user, world }) {
    await fillSignUp(user, '12345');
    await user.tap('Create account');
    await user.see('Enter a Malaysian mobile number');
    await user.seeValue('Full name', 'Devi a/p Contoh');
    // The e-mail is still free, so no account was made.
    assert.ok((await world.customer({ email: 'devi@example.com' })).token);
  },

  async 'check 3, Size class filter'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.tap('Motorcycle');
    await user.tap(/^Size class/);
    await user.seeOptions(['Small Bike', 'Big Bike']);
  },

  async 'check 4, Creating a booking'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toReview(user, { size: 'Sedan', plate: 'abc 1234' });
    await user.tap('Confirm booking');
    await user.see('Booking confirmed');
    await seeStatus(user, 'Confirmed');
    await user.see('ABC1234');
    await user.seeParts('ticket-total', [/RM 1,850$/]);
    await user.seeParts('timeline-entry', [/^Confirmed/]);
  },

  async 'check 5, Duplicate plate'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, { plate: 'ABC1234' });
    await toVehicleStep(user);
    await fillVehicle(user, { plate: 'abc-1234' });
    await user.tap('Review booking');
    await user.seeValue('Registration plate', 'ABC1234');
    await user.see('This vehicle already has an active shipment');
    assert.equal((await world.bookings()).length, 1);
    await user.tap(`View ${booking.booking_code}`);
    await user.seeParts('booking-code', [new RegExp(booking.booking_code)]);
  },

  async 'check 6, Double tap'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await user.doubleTap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    // The server would book a repeat only once, so it is the calls that show the app's own guard.
    assert.equal((await world.calls('^POST /bookings$')).length, 1);
    assert.equal((await world.bookings()).length, 1);
  },

  async 'check 7, Cancelling'(scene) {
    const { user } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.tap('Cancel booking');
    await user.type('Reason (optional)', 'Sold the car');
    await user.tap('Yes, cancel it');
    await seeStatus(user, 'Cancelled');
    await user.seeParts('timeline-entry', [/^Cancelled.*Sold the car/s, /^Confirmed/]);
    await user.tap('Back');
    await user.see('No active shipments');
    await user.tap('History');
    await user.see('No shipments yet');
    await user.tap('Past');
    await user.seeEnabled(card(booking, 'Cancelled'));
  },

  async 'check 8, Staff update'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    const [booking] = await world.bookings();

    await user.switchTo('port desk');
    await signIn(user, await world.staff());
    await user.tap(card(booking));
    await user.seeOptions(['Received at Port', 'Cancelled']);
    await user.tap('Received at Port');
    await user.type('Note (optional)', 'Gate 3, keys received');
    await user.tap('Save update');
    await user.tap('Yes, save');
    await user.seeEnabled(card(booking, 'Received at Port'));

    await user.switchTo('own');
    const notification = {
      title: `${booking.booking_code}: Received at Port`,
      body: 'Gate 3, keys received',
    };
    await eventually(async () => assert.deepEqual(await user.notifications(), [notification]));
    await user.tapNotification();
    await user.seeParts('timeline-entry', [
      /^Received at Port.*Gate 3, keys received/s,
      /^Confirmed/,
    ]);
  },

  async 'check 9, Customer limits'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.seeEnabled('Cancel booking');
    await world.move(booking, ['received_at_port', 'dispatched']);
    await user.refresh();
    await seeStatus(user, 'Dispatched');
    await user.seeNo(/cancel/i);
  },

  async 'check 10, Offline booking'(scene) {
    const { user } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.see('Timeline');
    await user.setAirplaneMode(true);
    await user.see(OFFLINE);
    await user.see('Last updated');
    await user.see(booking.booking_code);
    await user.seeParts('timeline-entry', [/^Confirmed/]);
    await user.seeDisabled('Cancel booking');

    await user.tap('Back');
    await toReview(user);
    await user.see("You're offline, connect to confirm");
    await user.seeDisabled('Confirm booking');
    await user.setAirplaneMode(false);
    await user.seeEnabled('Confirm booking');
  },

  async 'check 11, Search'(scene) {
    const { user } = scene;
    const { bookings } = await asCustomer(scene, { plate: 'QAA1234C' }, { plate: 'SAB77' });
    const [wanted, other] = bookings;
    await user.tap('History');
    await user.see(other.booking_code);
    await user.type(
      'Search by booking ID or plate',
      ` ${wanted.booking_code.slice(3, 9).toLowerCase()}`,
    );
    await seeOnly(user, wanted, other);
    await user.type('Search by booking ID or plate', 'sab 7');
    await seeOnly(user, other, wanted);
    await user.type('Search by booking ID or plate', '%'.repeat(20_000));
    await user.see('No matching shipments');
  },

  async 'check 12, Deletion request'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await user.tap('Profile');
    await user.tap('Request data deletion');
    await user.type('Reason (optional)', 'Moving abroad');
    await user.tap('Submit request');
    await user.tap('Yes, request deletion');
    await user.see('Deletion request received');
    await user.see('Your request is pending');
    await user.seeNo('Deletion waits');
    const requests = await world.deletionRequests();
    assert.deepEqual(
      requests.map(({ state, reason }) => [state, reason]),
      [['pending', 'Moving abroad']],
    );
  },
};
