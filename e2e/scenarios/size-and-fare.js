import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  asCustomer,
  chooseClass,
  fillVehicle,
  KLANG_TO_KK,
  KLANG_TO_KUCHING,
  NO_FARE,
  seeFare,
  seeStatus,
  toReview,
  toVehicleStep,
} from '../support/steps.js';
import { eventually } from '../support/user.js';

/** Waits out the refresh that a step starts, so that the next tap is what learns of a change. */
const tariffLoaded = async (world) => {
  await sleep(500);
  await eventually(async () =>
    assert.ok((await world.calls('^GET /(routes|fares)')).every(({ status }) => status)),
  );
};

export default {
  async 'route cards show the lowest fares, or why they are closed'(scene) {
    const { user, world } = scene;
    await world.setRouteOpen('KLG-BKI', false);
    await world.unsetFare('KCH-KLG', 'small_car');
    await asCustomer(scene);
    await user.tap('New shipment');
    await user.seeEnabled('Port Klang → Port Kuching, Cars from RM 1,450, Motorcycles from RM 620');
    await user.seeEnabled(/^Port Kuching → Port Klang, Cars from RM 1,700/);
    await user.seeDisabled('Port Klang → Port Kota Kinabalu, Closed to new bookings');
    await user.tap('Continue');
    await user.see('Choose a route');
  },

  async 'a suggestion fills make, model and class, and the sheet marks that class'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.type('Model', 'hrv');
    await user.tap('Honda HR-V, Big Car, RM 2,500');
    await user.seeValue('Make', 'Honda');
    await user.seeValue('Model', 'HR-V');
    await seeFare(user, /Big Car\nRM 2,500/);
    await user.type('Make', '');
    await user.type('Model', 'myvi 1.5 av');
    await user.tap(/^Perodua Myvi/);
    await seeFare(user, /Small\nRM 1,450/);
    await user.tap(/^Size class/);
    await user.seeOptions(['Small', 'Sedan', 'Big Car']);
    await user.seeEnabled(/^Small, RM 1,450, Suggested/);
  },

  async 'a Hilux entered as Sedan shows the price difference and switches in one tap'(scene) {
    const { user } = scene;
    const advice = 'A Toyota Hilux usually ships as Big Car (RM 650 more)';
    await asCustomer(scene);
    await toVehicleStep(user);
    await fillVehicle(user, { size: 'Sedan', make: '', model: 'hil' });
    await user.tap(/^Toyota Hilux,/);
    await seeFare(user, /Sedan\nRM 1,850/);
    await user.see(advice);
    await user.tap('Review booking');
    await user.seeEnabled('Confirm booking');
    await user.see(advice);
    await user.tap('Switch to Big Car');
    await seeFare(user, /RM 2,500$/);
    assert.equal((await user.text()).match(/RM\s/g).length, 1);
    await user.seeNo('usually ships');
  },

  async 'the running fare follows route, class and vehicle type'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.seeParts('running-fare', []);
    await chooseClass(user, 'Sedan');
    await seeFare(user, /RM 1,850/);
    await user.tap('Back');
    await user.tap(KLANG_TO_KK);
    await seeFare(user, /RM 2,200/);
    await user.tap('Continue');
    await user.tap('Motorcycle');
    await user.seeParts('running-fare', []);
  },

  async 'a class with no fare is shown, cannot be chosen, and blocks a car that needs it'(scene) {
    const { user, world } = scene;
    await world.unsetFare('KLG-KCH', 'big_car');
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.tap(/^Size class/);
    await user.seeDisabled(new RegExp(`^Big Car, ${NO_FARE}`));
    await user.tap('Close');
    await user.seeNo(NO_FARE);
    await user.type('Model', 'alza');
    await user.tap('Perodua Alza, Big Car, Not offered');
    await user.see(NO_FARE);
  },

  async 'a changed fare is shown with the old one, and asked again'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await world.setFare('KLG-KCH', 'sedan', 1999.5);
    // Reconnecting refreshes everything else, but must not move the price on Review.
    await user.setAirplaneMode(true);
    await user.seeDisabled('Confirm booking');
    await user.setAirplaneMode(false);
    await user.tap('Confirm booking');
    await user.see(/Old fare\nRM 1,850\nNew fare\nRM 1,999.50/);
    assert.deepEqual(await world.bookings(), []);
    await user.tap('Confirm at RM 1,999.50');
    await seeStatus(user, 'Confirmed');
    await user.seeParts('ticket-total', [/RM 1,999.50$/]);
  },

  async 'a fare or route withdrawn during Review leads to what must change, and can come back'(
    scene,
  ) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await user.seeEnabled('Confirm booking');
    await tariffLoaded(world);
    await world.unsetFare('KLG-KCH', 'sedan');
    await user.tap('Confirm booking');
    await user.see(NO_FARE);
    await user.seeDisabled('Confirm booking');
    await user.seeEnabled('Change size class');

    await world.mend();
    await world.setFare('KLG-KCH', 'sedan', 1900);
    await user.seeEnabled('Confirm booking');
    await seeFare(user, /RM 1,900/);

    await world.setRouteOpen('KLG-KCH', false);
    await user.tap('Confirm booking');
    await user.tap('Change route');
    await user.tap(KLANG_TO_KK);
    await user.tap('Continue');
    await user.seeValue('Model', 'City');
  },

  async 'only vehicles that can be booked are offered again, each from one tap'(scene) {
    const { user, world } = scene;
    const newer = ['QAA1', 'QAA2', 'QAA3'].map((plate) => ({ plate }));
    const { booking } = await asCustomer(scene, { make: 'Datsun', model: '120Y' }, ...newer);
    await world.move(booking, ['cancelled']);
    await user.refresh();
    await user.seeNo(booking.booking_code);
    await toVehicleStep(user, KLANG_TO_KUCHING);
    await user.tap('120Y · WXY1234');
    await user.seeNo(/QAA|Which shape/);
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    await user.see(/Datsun 120Y.*WXY1234.*Sedan.*Silver/s);
  },

  async 'a motorcycle goes through the same three steps'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await user.tap('New shipment');
    await user.tap(KLANG_TO_KUCHING);
    await user.tap('Continue');
    await user.tap('Motorcycle');
    await fillVehicle(user, { size: 'Big Bike', make: 'Honda', model: 'C' });
    await user.seeNo('Honda City');
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    const [{ vehicle_type, size_class, quoted_price_myr }] = await world.bookings();
    assert.deepEqual(
      [vehicle_type, size_class, quoted_price_myr],
      ['motorcycle', 'big_bike', '1200.00'],
    );
  },
};
