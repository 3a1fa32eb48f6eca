import assert from 'node:assert/strict';
import {
  asCustomer,
  card,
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

  async 'a slip that points at a bigger car is asked about, not priced as the smaller'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await typeName(user, 'Toyota', 'corolla corss');
    await user.see('Which one is yours?');
    await user.seeParts('running-fare', []);
    await user.tap(/^Toyota Corolla Cross, Big Car/);
    await seeFare(user, /Big Car\nRM 2,500/);
  },

  async 'the recognised vehicle leads, and the others go with the next edit'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await typeName(user, 'Toyota', 'Hilux');
    await user.see(/Toyota Hilux\s*Big Car.*Not this one.*Hilux Surf/s);
    await user.tap('Red');
    await user.seeNo('Hilux Surf');
    await user.seeEnabled(/^Toyota Hilux, Big Car/);
  },

  async '"Not this one" asks the shape, and the answer outlasts a year and a restart'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.type('Registration plate', 'VAB1234');
    await typeName(user, 'Toyota', 'Corolla');
    await user.tap('Not this one');
    await user.seeParts('running-fare', []);
    await user.tap('It is the Toyota Corolla after all');
    await seeFare(user, /Sedan\nRM 1,850/);
    await user.tap('Red');
    await user.tap('Not this one');
    await user.tap(/^MPV or van/);
    for (const year of ['2', '20', '200', '2004']) await user.type('Model', `Corolla ${year}`);
    await seeFare(user, /Big Car\nRM 2,500/);

    await user.restart();
    await user.tap(/^Continue/);
    await user.see('Confirm booking');
    await user.seeNo('usually ships');
    await user.tap('Edit vehicle');
    await user.seeEnabled(/^MPV or van, Big Car/);
    await user.seeNo('Not this one');
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    assert.equal((await world.bookings())[0].size_class, 'big_car');
  },

  async '"Not this one" in Change booking gives the class of the answer'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, { make: 'Toyota', model: 'Corolla' });
    await user.tap(card(booking));
    await user.tap(/^Change booking/);
    await user.tap('Not this one');
    await user.tap(/^MPV or van/);
    await user.seeNo('usually ships');
    await user.tap('Save changes');
    await user.tap(/ at RM 2,500$/);
    await user.seeEnabled(/^Change booking/);
    assert.equal((await world.bookings())[0].size_class, 'big_car');
  },

  async 'a make and model typed in one field count as both'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.type('Make', 'kia carstar');
    await user.tap(/^MPV or van/);
    await user.seeValue('Model', 'carstar');
    await user.type('Model', 'carstar 2001');
    await seeFare(user, /Big Car\nRM 2,500/);

    await user.type('Registration plate', 'VAB1234');
    await user.tap('Red');
    await user.type('Model', '');
    await user.type('Make', 'perodua myvi');
    await user.seeValue('Make', 'perodua myvi');
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    const [{ make, model, size_class }] = await world.bookings();
    assert.deepEqual([make, model, size_class], ['perodua', 'myvi', 'small_car']);
  },

  async 'a Myvi under Motorcycle moves across in one tap, with its plate'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await user.tap('Motorcycle');
    await user.type('Registration plate', 'VAB1234');
    await user.type('Model', 'Myvi');
    await user.tap('Move it to Car');
    await seeFare(user, /Small\nRM 1,450/);
    await user.seeValue('Make', 'Perodua');
    await user.seeValue('Registration plate', 'VAB1234');
    await user.tap('Motorcycle');
    await user.seeValue('Model', '');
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
    await user.tap(/^Book instead: .*Axia/);
    await user.tap('Continue');
    await user.seeValue('Model', 'Axia');
  },
};
