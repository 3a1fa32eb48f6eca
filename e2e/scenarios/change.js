import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { atDesk } from '../support/desk.js';
import { reconnectToSee } from '../support/reconnect.js';
import { asCustomer, card, chooseClass, NO_FARE, slowRefreshes } from '../support/steps.js';

const PLATE = 'Registration plate';
const sent = async (world) =>
  (await world.calls('^PATCH /bookings')).map(({ body: { request_id, ...rest } }) => {
    assert.match(request_id, /^[\da-f-]{36}$/);
    return rest;
  });

async function openChange(scene, ...bookingFields) {
  const signedIn = await asCustomer(scene, {}, ...bookingFields);
  await scene.user.tap(card(signedIn.booking));
  await scene.user.tap('Change booking');
  await scene.user.seeDisabled('Save changes');
  return signedIn;
}

export default {
  async 'a date and a plate are changed, keeping the ID and the quote after a rise'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await openChange(scene);
    await world.setFare('KLG-KCH', 'sedan', 2100);
    await user.pickDate(daysFromToday(9));
    await user.type(PLATE, 'wxy 1243');
    await user.type('Colour', ' Silver ');
    await user.tap('Back');
    await user.tap('Keep editing');
    await user.doubleTap('Save changes');

    await user.see('Changes to WXY1243 saved');
    await user.seeParts('booking-code', [new RegExp(booking.booking_code)]);
    await user.seeParts('ticket-total', [/RM 1,850$/]);
    await user.seeParts('timeline-entry', [
      /^Booking changed\n.*By you\nDrop-off: .*\nPlate: WXY1234 → WXY1243$/,
      /^Confirmed/,
    ]);
    assert.deepEqual(await sent(world), [
      { revision: 1, dropoff_date: daysFromToday(9), plate: 'WXY1243' },
    ]);

    const again = await world.book(customer, { plate: 'WXY1234' });
    await user.tap('Back');
    await user.tap('History');
    await user.see(again.booking_code);
    await user.type('Search by booking ID or plate', 'wxy 1243');
    await user.seeNo(again.booking_code);
    await user.seeEnabled(card(booking));
  },

  async 'a new class shows both fares first, and is never saved at an unseen one'(scene) {
    const { user, world } = scene;
    const { booking } = await openChange(scene);
    await chooseClass(user, 'Big Car');
    await user.seeParts('changed-fare', [/was RM 1,850\nRM 2,500$/]);
    await user.tap('Save changes');
    await user.see('Old fare, Sedan\nRM 1,850\nNew fare, Big Car\nRM 2,500');
    await world.setFare('KLG-KCH', 'big_car', 2650);
    await user.tap('Change at RM 2,500');
    await user.see('The fare has changed to RM 2,650');
    assert.equal((await world.read(booking)).size_class, 'sedan');

    await user.tap('Change at RM 2,650');
    await user.see('Size class: Sedan → Big Car\nFare: RM 1,850 → RM 2,650');
    await user.seeParts('ticket-total', [/RM 2,650$/]);
  },

  async 'an offer ends when its fare is withdrawn, and the next is at the fare that returned'(
    scene,
  ) {
    const { user, world } = scene;
    const { booking } = await openChange(scene);
    await chooseClass(user, 'Big Car');
    await user.tap('Save changes');
    await user.seeEnabled('Change at RM 2,500');
    await world.unsetFare('KLG-KCH', 'big_car');
    await reconnectToSee(user, NO_FARE);
    await world.setFare('KLG-KCH', 'big_car', 2900);
    await reconnectToSee(user, 'RM 2,900');
    await user.seeNo('Change at');
    await user.tap('Save changes');
    await user.tap('Change at RM 2,900');
    await user.seeParts('ticket-total', [/RM 2,900$/]);
    assert.equal((await world.read(booking)).quoted_price_myr, '2900.00');
  },

  async "a clerk's correction is at the price on its button, after the fare went and returned"(
    scene,
  ) {
    const { user, world } = scene;
    const { booking } = await atDesk(scene, { make: 'Perodua', model: 'Alza' });
    await user.tap(card(booking));
    await user.tap('Correct to Big Car');
    await user.seeEnabled('Change at RM 2,500');
    await world.unsetFare('KLG-KCH', 'big_car');
    await user.tap('Change at RM 2,500');
    await user.seeNo('Change at');
    await world.setFare('KLG-KCH', 'big_car', 2900);
    await user.tap('Change at RM 2,900');
    await user.see('WXY1234 is now booked as Big Car');
    assert.equal((await world.read(booking)).quoted_price_myr, '2900.00');
  },

  async "a refusal keeps what was typed, and another's change is shown, not overwritten"(scene) {
    const { user, world } = scene;
    const { booking } = await openChange(scene, { plate: 'JAA1' });
    await user.type(PLATE, 'JAA1');
    await user.type('Note (optional)', 'Roof box');
    await user.tap('Save changes');
    await user.see('This vehicle already has an active shipment');
    await user.seeValue('Note (optional)', 'Roof box');

    await user.type(PLATE, 'JAA2');
    await user.type('Colour', 'Silv');
    await user.type('Colour', 'Silver');
    await slowRefreshes(world);
    await world.change(booking, { plate: 'JAA3', colour: 'Grey' });
    await user.tap('Save changes');
    await user.see('Plate: WXY1234 → JAA3\nColour: Silver → Grey');
    await user.seeDisabled('Save changes');
    await user.seeValue(PLATE, 'JAA2');
    assert.equal((await world.read(booking)).plate, 'JAA3');

    await user.tap("I've checked, carry on");
    await world.addNote(booking, 'A note is no reason to ask again');
    await user.tap('Save changes');
    await user.see('Changes to JAA2 saved');
    const { plate, colour, note } = await world.read(booking);
    assert.deepEqual([plate, colour, note], ['JAA2', 'Grey', 'Roof box']);
  },

  async 'a change that the port got ahead of is refused at its field'(scene) {
    const { user, world } = scene;
    const { booking } = await openChange(scene);
    await user.type(PLATE, 'JAA2');
    await slowRefreshes(world);
    await world.move(booking, ['received_at_port']);
    await user.tap('Save changes');
    await user.see('It is now Received at Port');
    await user.see("This can't be changed at this stage");
    await user.seeValue(PLATE, 'JAA2');
    await user.tap("I've checked, carry on");
    await user.seeNo(PLATE);
    await user.seeDisabled('Save changes');
  },

  async 'a collector is named once through a lost reply, and can be removed'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await world.move(booking, ['received_at_port', 'dispatched', 'arrived']);
    await user.refresh();
    await user.tap(card(booking, 'Arrived'));
    await user.seeNo('Change booking');
    await user.tap(/^Who collects/);
    await user.type("Representative's full name", 'Ali bin Contoh');
    await user.tap('Save changes');
    await user.see("Enter the representative's mobile number");
    await user.type("Representative's mobile number", '019 876 5432');
    await world.spoil({ call: '^PATCH', times: 1, reply: 'lost' });
    await user.tap('Save changes');
    await user.see('you or Ali bin Contoh can collect the vehicle at Port Kuching');
    assert.equal((await sent(world)).length, 1);

    await user.tap(/^Who collects/);
    await user.seeDisabled('Save changes');
    await user.tap('Remove representative');
    await user.tap('Save changes');
    await user.see('Representative: removed');
    assert.equal((await world.read(booking)).updates.length, 2);
  },

  async 'a missed drop-off says so, and offers a new date'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await world.setDropoff(booking, -2);
    await user.refresh();
    await user.tap(/Drop-off missed/);
    await user.seeNo('Next: bring your vehicle');
    await user.tap('Choose a new date');
    await user.pickDate(daysFromToday(4));
    await user.tap('Save changes');
    await user.see('Next: bring your vehicle');
    assert.equal((await world.read(booking)).dropoff_date, daysFromToday(4));
  },
};
