// A visitor's fare, from Check a fare until it is a draft.
import assert from 'node:assert/strict';
import { reconnectToSee } from '../support/reconnect.js';
import {
  asCustomer,
  enterPassword,
  KLANG_TO_KK,
  NO_FARE,
  seeFare,
  signOut,
  toReview,
} from '../support/steps.js';
import { eventually } from '../support/user.js';

const HILUX = /Toyota Hilux\n.*Port Klang → Port Kota Kinabalu\nFare for Big Car\nRM 3,100$/s;
const CLOSED = 'That route is no longer available';

const seeChecked = (user, pattern) => user.seeParts('checked-fare', [pattern]);

async function checkHilux(user) {
  await user.tap('Check a fare');
  await user.tap(KLANG_TO_KK);
  await user.type('Model', 'hilu');
  await user.tap(/^Toyota Hilux,/);
  await seeFare(user, /RM 3,100/);
}

/** Signs in, with a Hilux checked, to an account whose draft holds a Honda City. */
async function arriveAtDraft(scene) {
  const { user, world } = scene;
  const { customer } = await asCustomer(scene);
  await toReview(user);
  await world.endSessions(customer.email);
  await user.restart();
  await user.see('Your session has ended');
  await user.tap('Back');
  await checkHilux(user);
  await user.tap('Book this');
  await user.tap(/^Have an account/);
  await enterPassword(user, customer);
  await user.see(/not finished \(Honda City\).*checked \(Toyota Hilux\)/);
}

export default {
  async 'a checked fare stays in view through sign-up, a restart and sign-in'({ user, world }) {
    await checkHilux(user);
    await user.tap('Book this');
    await user.seeValue('Full name', '');
    await seeChecked(user, HILUX);
    await user.restart();
    await seeChecked(user, HILUX);
    await user.tap('Sign in');
    await user.seeValue('Password', '');
    await seeChecked(user, HILUX);
    await enterPassword(user, await world.customer());
    await user.tap('Continue');
    await user.seeValue('Model', 'Hilux');
    await seeFare(user, /^Fare for Big Car\nRM 3,100$/);
  },

  async 'a visitor switches language on any screen, and loses nothing'({ user }) {
    await checkHilux(user);
    await user.tap('Bahasa Melayu (BM)');
    await seeFare(user, /Kereta Besar\nRM 3,100/);
    await user.tap('Tempah sekarang');
    await user.type('Nama penuh', 'Devi a/p Contoh');
    await seeChecked(user, /Toyota Hilux.*Pelabuhan Klang.*RM 3,100/s);
    await user.tap('English (EN)');
    await user.seeValue('Full name', 'Devi a/p Contoh');
    await seeChecked(user, HILUX);
    await user.tap('Privacy notice');
    await user.see('Personal Data Protection Act');
    await user.tap('Bahasa Melayu');
    await user.tap('Kembali');
    await user.seeValue('Nama penuh', 'Devi a/p Contoh');
  },

  async 'a checked fare that is removed starts no draft'({ user, world }) {
    await checkHilux(user);
    await user.tap('Book this');
    await user.tap('Remove this fare');
    await user.tap(/^Have an account/);
    await enterPassword(user, await world.customer());
    await user.see('No active shipments');
    await user.seeNo(/Hilux|unfinished/);
  },

  async 'with a draft waiting, the question names both vehicles and outlasts a restart'(scene) {
    const { user } = scene;
    await arriveAtDraft(scene);
    await user.restart();
    await user.seeEnabled('Continue: Honda City');
    await user.tap('Close');
    await seeChecked(user, HILUX);
    await user.tap('New shipment');
    await user.tap('Book instead: Toyota Hilux');
    await user.tap('Continue');
    await user.seeValue('Model', 'Hilux');
    await user.seeValue('Registration plate', '');
  },

  async 'choosing the waiting draft removes the checked fare'(scene) {
    const { user } = scene;
    await arriveAtDraft(scene);
    await user.tap('Continue: Honda City');
    await user.see(/Check your booking.*Honda City/s);
    await eventually(async () => assert.doesNotMatch(await user.storage(), /Hilux/));
  },

  async 'a checked fare that was never chosen leaves with its customer'(scene) {
    const { user } = scene;
    await arriveAtDraft(scene);
    await user.tap('Close');
    await signOut(user);
    await user.tap('Yes, sign out');
    await user.seeEnabled('Check a fare');
    await user.seeNo('Hilux');
  },

  async 'a route that closes is blamed, not the vehicle, and its reopening is noticed'(scene) {
    const { user, world } = scene;
    await checkHilux(user);
    await world.setRouteOpen('KLG-BKI', false);
    await reconnectToSee(user, CLOSED);
    await user.seeNo(NO_FARE);
    await world.setRouteOpen('KLG-BKI', true);
    await user.tap('Book this');
    await seeChecked(user, HILUX);
    await world.setRouteOpen('KLG-BKI', false);
    await user.tap(/^Have an account/);
    await seeChecked(user, new RegExp(`Kota Kinabalu\\n${CLOSED}`));
  },

  async 'a fare that moves after the check is pointed out, before and after signing in'(scene) {
    const { user, world } = scene;
    await checkHilux(user);
    await user.tap('Book this');
    await seeChecked(user, HILUX);
    await world.setFare('KLG-BKI', 'big_car', 3400);
    await user.restart();
    await user.tap('Sign in');
    await seeChecked(user, /RM 3,400\nThis fare has changed. It was RM 3,100/);
    await enterPassword(user, await world.customer());
    await user.see('Preferred drop-off date');
    await seeFare(user, /It was RM 3,100.*RM 3,400$/s);
  },
};
