// The customer picks a ship by its arrival, and is never sent to a port that is shut.
import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { long, short } from '../support/dates.js';
import { addShips, arriving, closePorts, day, daysUntil } from '../support/ship-choice.js';
import {
  asCustomer,
  card,
  enterPassword,
  fillVehicle,
  KLANG_TO_KUCHING,
  seeStatus,
  toReview,
} from '../support/steps.js';

/** Longer than the app trusts its copy of the timetable. */
const LATER_MS = 35_000;
const shut = (days) => new RegExp(`Port Klang is shut on ${day(days)}`);
const row = (arrives, lastDay) =>
  new RegExp(`Expected ${day(arrives)}.*Drop off by ${day(lastDay)}`, 's');

async function toRoute(user) {
  await user.tap('New shipment');
  await user.tap(KLANG_TO_KUCHING);
}

async function onToReview(user) {
  await user.tap('Continue');
  await fillVehicle(user);
  await user.tap('Review booking');
  await user.see('Check your booking');
}

async function confirm({ user, world }) {
  await user.tap('Confirm booking');
  await seeStatus(user, 'Confirmed');
  return (await world.bookings()).find(({ plate }) => plate === 'ABC1234');
}

async function toChange(user, booking) {
  await user.tap(card(booking));
  await user.tap('Change booking');
}

export default {
  async 'the ship that is picked is the ship that is booked, on its last open day'(scene) {
    const { user, world } = scene;
    const ships = await addShips(world, 5, 12, 19, 26, 33);
    await world.changeSailing(ships[1], { full: true });
    await closePorts(world, { KLG: [16, 17] });
    await asCustomer(scene);
    await toRoute(user);
    await user.seeParts('ship', [row(13, 3), row(27, 15), row(34, 24)]);
    await user.see(`The ship leaving ${short(12)} is full.`);
    await user.seeChosen(arriving(13));
    await user.tap(arriving(27));
    await user.seeChosen(arriving(27));
    await onToReview(user);
    await user.see(`arriving about ${short(27)}`);
    const booking = await confirm(scene);
    assert.equal(booking.dropoff_date, daysFromToday(15));
    assert.equal(booking.expected_sailing.id, ships[2].id);
    await user.seeNo('The arrival has changed');
  },

  async 'the mark follows the date, beyond the three ships and beyond the timetable'(scene) {
    const { user, world } = scene;
    await addShips(world, 5, 12, 19, 26, 33);
    await asCustomer(scene);
    await toRoute(user);
    await user.pickDate(daysFromToday(4));
    await user.seeChosen(arriving(20));
    await user.pickDate(daysFromToday(25));
    await user.seeParts('ship', [row(13, 3), row(20, 10), row(27, 17), row(41, 31)]);
    await user.seeChosen(arriving(41));
    await user.pickDate(daysFromToday(32));
    await user.see('No ship takes this date yet');
    await user.tap(/^Port Kuching → Port Klang/);
    await user.seeNo(/ship takes|pick a ship/);
  },

  async 'a Sunday is not refused, and no screen asks for it without saying that the port is shut'(
    scene,
  ) {
    const { user, world } = scene;
    const sunday = daysUntil('Sun');
    await closePorts(world, { KLG: ['Sat', 'Sun'] });
    await asCustomer(scene);
    await toRoute(user);
    await user.pickDate(daysFromToday(sunday));
    await user.see(shut(sunday));
    await onToReview(user);
    await user.see(shut(sunday));
    const booking = await confirm(scene);
    assert.equal(booking.dropoff_date, daysFromToday(sunday));
    await user.see(shut(sunday));
    await user.seeNo('bring your vehicle');

    await user.tap('Choose a new date');
    await user.tap(new RegExp(`^Change to ${day(sunday + 1)}`));
    await user.tap('Save changes');
    await user.see(`bring your vehicle to Port Klang on ${long(sunday + 1)}`);
    await user.seeNo('is shut');
  },

  async 'a new draft starts on an open day of whichever route is chosen, also offline'(scene) {
    const { user, world } = scene;
    await closePorts(world, { KLG: [1, 2], KCH: [1, 2, 3] });
    await asCustomer(scene);
    await user.tap('New shipment');
    await user.tap(/^Port Kuching → Port Klang/);
    await user.tap('Continue');
    await user.tap('Back');
    await user.setAirplaneMode(true);
    await user.tap(KLANG_TO_KUCHING);
    await onToReview(user);
    await user.see(`Drop-off\n${long(4)}`);
    await user.seeNo('is shut');
  },

  async 'Ship another vehicle does not carry over a day on which the port is shut'(scene) {
    const { user, world } = scene;
    await closePorts(world, { KLG: [5] });
    const { booking } = await asCustomer(scene, { dropoff_date: daysFromToday(5) });
    await user.tap(card(booking));
    await user.see(shut(5));
    await user.tap('Ship another vehicle');
    await onToReview(user);
    await user.see(`Drop-off\n${long(4)}`);
  },

  async 'a checked fare shows a ship that can be made, and starts on an open day'(scene) {
    const { user, world } = scene;
    await addShips(world, 4, 11);
    await closePorts(world, { KLG: [1, 2] });
    const customer = await world.customer();
    await user.tap('Check a fare');
    await user.tap(KLANG_TO_KUCHING);
    await user.see(`arriving about ${short(19)}`);
    await user.type('Model', 'Myvi');
    await user.tap('Book this');
    await user.tap(/^Have an account/);
    await enterPassword(user, customer);
    await user.seeChosen(arriving(19));
    await user.seeNo('is shut');
  },

  async 'a ship that fills while Review is open is owned up to, though the reply is lost'(scene) {
    const { user, world } = scene;
    const [first] = await addShips(world, 5, 12);
    await asCustomer(scene);
    await toReview(user);
    await user.see(`arriving about ${short(13)}`);
    await world.spoil({ call: '^GET /sailings', delay: 5000 });
    await world.changeSailing(first, { full: true });
    await world.spoil({ call: '^POST /bookings$', times: 1, reply: 'lost' });
    await confirm(scene);
    await user.see(new RegExp(`You were shown ${day(13)}.*now expected on ${day(20)}`));
  },

  async 'Review says so when the ship has moved since the Route step'(scene) {
    const { user, world } = scene;
    const [ship] = await addShips(world, 5);
    await asCustomer(scene);
    await toRoute(user);
    await user.tap(arriving(13));
    await user.pickDate(daysFromToday(3));
    await onToReview(user);
    await world.changeSailing(ship, { arrives_on: daysFromToday(15) });
    await user.close();
    await user.shiftClock(LATER_MS);
    await user.open();
    await user.tap('Continue booking');
    await user.see(new RegExp(`You were shown ${day(13)}.*now expected on ${day(15)}`));
    await confirm(scene);
    await user.seeNo('The arrival has changed');
  },

  async 'in Change booking a full ship stays with the booking that has it'(scene) {
    const { user, world } = scene;
    const [first, second] = await addShips(world, 5, 12);
    const { booking } = await asCustomer(scene, {});
    await world.changeSailing(first, { full: true });
    await toChange(user, booking);
    await user.seeChosen(/Current ship$/);
    await user.tap(arriving(20));
    await user.tap(arriving(13));
    await user.seeDisabled('Save changes');
    await user.pickDate(daysFromToday(3));
    await user.seeChosen(arriving(13));
    await user.tap('Save changes');
    await user.see('Changes to WXY1234 saved');
    assert.equal((await world.read(booking)).expected_sailing.id, first.id);

    await user.tap('Change booking');
    await user.tap(arriving(20));
    await user.tap('Save changes');
    await user.see(long(20));
    assert.equal((await world.read(booking)).expected_sailing.id, second.id);
  },

  async 'Change booking says so when the ship that was picked has filled meanwhile'(scene) {
    const { user, world } = scene;
    const [, second] = await addShips(world, 5, 12, 19);
    const { booking } = await asCustomer(scene, {});
    await toChange(user, booking);
    await user.tap(arriving(20));
    await world.spoil({ call: '^GET /sailings', delay: 5000 });
    await world.changeSailing(second, { full: true });
    await user.tap('Save changes');
    await user.see(new RegExp(`saved. You were shown ${day(20)}.*now expected on ${day(27)}`));
  },
};
