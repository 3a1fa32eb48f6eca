import assert from 'node:assert/strict';
import {
  asCustomer,
  enterPassword,
  KLANG_TO_KK,
  seeFare,
  seeStatus,
  toReview,
  toVehicleStep,
} from '../support/steps.js';

async function typeName(user, make, model) {
  await user.type('Make', make);
  await user.type('Model', model);
}

export default {
  async 'a name typed in full sets the class, which goes when the name does'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await typeName(user, 'Perodua', '2018 Myvi');
    await seeFare(user, /Small\nRM 1,450/);

    await typeName(user, 'Mazda', 'Bukanmodel');
    await user.seeParts('running-fare', []);
    await user.see(/Which shape is your car.*We don't know this model/s);
    await user.tap('MPV or van, Big Car, RM 2,500');
    await seeFare(user, /Big Car\nRM 2,500/);
    await user.type('Model', 'Lainlagi');
    await user.seeParts('running-fare', []);

    await typeName(user, 'Mazda', '2');
    await user.seeEnabled(/^Mazda 2 Hatchback, Small/);
    await user.tap(/^Mazda 2 Sedan, Sedan/);
    await seeFare(user, /Sedan\nRM 1,850/);

    await typeName(user, 'bmw', '320i');
    await user.tap(/^BMW 320i, Sedan/);
    await user.seeValue('Model', '320i');
  },

  async 'a car and a motorcycle each keep their own entries'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.type('Registration plate', 'VAB1234');
    await user.leave('Registration plate');
    await typeName(user, 'Perodua', 'Myvi');
    await user.type('Note (optional)', 'Roof box');

    await user.tap('Motorcycle');
    await user.seeValue('Registration plate', '');
    await user.seeValue('Note (optional)', '');
    await user.seeNo('Enter the');
    await user.type('Model', 'Myvi');
    await user.see('The Perodua Myvi is a car');
    await typeName(user, 'Kawasaki', 'Bukanmodel');
    await user.seeEnabled('Up to 250 cc, Small Bike, RM 620');
    await user.type('Model', 'Bukanmodel 650');
    await seeFare(user, /Big Bike\nRM 1,200/);

    await user.tap('Car');
    await user.seeValue('Model', 'Myvi');
    await user.tap('Red');
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    const [{ vehicle_type, size_class, plate, note }] = await world.bookings();
    assert.deepEqual(
      [vehicle_type, size_class, plate, note],
      ['car', 'small_car', 'VAB1234', 'Roof box'],
    );
  },

  async "a visitor's fare is carried through sign-up into the draft"({ user }) {
    await user.tap('Check a fare');
    await user.tap(KLANG_TO_KK);
    await user.type('Model', 'hilu');
    await user.tap(/^Toyota Hilux,/);
    await seeFare(user, /Big Car\nRM 3,100/);
    await user.tap('Book this');
    await user.type('Full name', 'Devi a/p Contoh');
    await user.type('Mobile number', '012-345 6789');
    await user.type('E-mail', 'devi@example.com');
    await user.type('Password', 'laut china selatan');
    await user.tap('Create account');
    await user.see('Preferred drop-off date');
    await user.tap('Continue');
    await user.seeValue('Model', 'Hilux');
    await seeFare(user, /Big Car\nRM 3,100/);
  },

  async "a visitor's fare replaces no waiting draft without a question"(scene) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await toReview(user);
    await world.endSessions(customer.email);
    await user.restart();
    await user.see('Your session has ended');
    await user.tap('Back');
    await user.tap('Check a fare');
    await user.tap(KLANG_TO_KK);
    await user.type('Model', 'Axia');
    await user.tap('Book this');
    await user.tap(/^Have an account/);
    await enterPassword(user, customer);
    await user.see('You have a booking that is not finished');
    await user.tap('Start afresh');
    await user.tap('Continue');
    await user.seeValue('Model', 'Axia');
  },
};
