// What was seen can be found again.
import assert from 'node:assert/strict';
import { dropoffWindow } from '../../domain/dates.js';
import { asCustomer, card, seeOnly, seeStatus, toReview } from '../support/steps.js';
import { eventually } from '../support/user.js';

const SEARCH = 'Search by booking ID or plate';
const DAY_MS = 86_400_000;

export default {
  async 'a booking seen to end is under Past offline, where saved bookings are searched'(scene) {
    const { user, world } = scene;
    const { bookings } = await asCustomer(scene, { plate: 'QAA1' }, { plate: 'SOO2' }, {});
    const [ended, wanted, other] = bookings;
    await world.move(ended, ['cancelled'], 'Gate closed\nBook again');
    await user.refresh();
    await seeOnly(user, wanted, ended);
    await eventually(async () => assert.match(await user.storage(), /Gate closed/));
    await world.spoil({
      call: '^\\w+ /(me|bookings|health|routes|fares|sail|oper|dev)',
      reply: 'refused',
    });
    await user.restart();

    await user.tap('History');
    await user.type(SEARCH, 'soo 2');
    await seeOnly(user, wanted, other);
    await user.see('Last updated');
    await user.tap(card(wanted));
    await user.see(/Last updated.*SOO2/s);
    await user.tap('Back');
    await user.type(SEARCH, '');
    await user.tap('Past');
    await user.tap(card(ended));
    await user.seeParts('timeline-entry', [/^Cancelled.*Gate closed\nBook again/s, /^Confirmed/]);
  },

  async 'offline, a row that is newer than its timeline shows with that timeline'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.seeParts('timeline-entry', [/^Confirmed/]);
    await user.tap('Back');
    await world.spoil({ call: `/bookings/${booking.id}`, reply: 'never' });
    await world.move(booking, ['received_at_port']);
    await user.refresh();
    await user.see('Received at Port');
    await user.setAirplaneMode(true);
    await user.tap(card(booking));
    await seeStatus(user, 'Received at Port');
    await user.seeParts('timeline-entry', [/^Confirmed/]);
    await user.see('Last updated');
  },

  async 'a whole ID pasted from a chat is found from the other tab'(scene) {
    const { user } = scene;
    const { bookings } = await asCustomer(scene, { plate: 'QAA1' }, {});
    const misread = bookings[0].booking_code.replace(/0/g, 'O').replace(/1/g, 'l');
    await user.tap('History');
    await user.tap('Past');
    await user.see('No shipments yet');
    await user.type(SEARCH, `My booking ID is #${misread}, thanks`);
    await seeOnly(user, ...bookings);
  },

  async 'a phone whose clock is two days slow books for the real tomorrow'(scene) {
    const { user, world } = scene;
    const { earliest } = dropoffWindow();
    user.shiftClock(-2 * DAY_MS);
    await user.restart();
    await asCustomer(scene);
    await toReview(user);
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    assert.equal((await world.bookings())[0].dropoff_date, earliest);
  },
};
