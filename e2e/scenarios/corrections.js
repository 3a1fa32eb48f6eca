// What the port takes back leaves the customer's screens and saved copies too.
import assert from 'node:assert/strict';
import { seeNewestEntry } from '../support/dates.js';
import { seeNotifications, withNotifications } from '../support/news.js';
import { card, OFFLINE, seeStatus, signIn, signOut } from '../support/steps.js';
import { eventually } from '../support/user.js';

const TO_THE_END = ['received_at_port', 'dispatched', 'arrived', 'collected'];
const SLIP = 'Meant for another customer';

const seeSaved = (user, words, isSaved = true) =>
  eventually(async () => assert.equal((await user.storage()).includes(words), isSaved));

async function openPast(user, booking) {
  await user.tap('History');
  await user.tap('Past');
  await user.tap(card(booking));
}

export default {
  async 'an undone status goes back on the open booking, and is announced once'(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    await world.move(booking, ['received_at_port', 'dispatched']);
    await user.refresh();
    await user.tap(card(booking, 'Dispatched'));
    await seeStatus(user, 'Dispatched');
    await world.undo(booking, 'Scanned twice');
    await user.refresh();
    await seeStatus(user, 'Received at Port');
    await user.seeParts('timeline-entry', [
      /^Status corrected\n.*By the port\n.*Dispatched → Received at Port\nScanned twice$/,
      /^Received at Port/,
      /^Confirmed/,
    ]);
    await seeNotifications(user, booking, ['Received at Port', 'Dispatched', 'Status corrected']);
  },

  async 'an undone collection brings the booking back to Home, offline too'(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    await world.move(booking, TO_THE_END);
    await openPast(user, booking);
    await seeStatus(user, 'Collected');
    await user.tap('Back');
    await user.tap('Home');
    await user.see('No active shipments');
    await world.undo(booking, 'Wrong car');
    await user.refresh();
    await user.seeEnabled(card(booking, 'Arrived'));
    const told = ['Received at Port', 'Dispatched', 'Arrived', 'Collected', 'Status corrected'];
    await seeNotifications(user, booking, told);

    await user.setAirplaneMode(true);
    await user.see(OFFLINE);
    await user.tap(card(booking, 'Arrived'));
    await seeNewestEntry(user, 'Status corrected');
    await user.tap('Back');
    await user.tap('History');
    await user.see('No shipments yet');
  },

  async 'of a booking that had ended before the sign-in, only its return is news'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await withNotifications(scene);
    await signOut(user);
    await user.seeEnabled('Create account');
    await world.move(booking, TO_THE_END);
    await signIn(user, customer);
    await user.see('No active shipments');
    await world.undo(booking);
    await user.refresh();
    await seeNotifications(user, booking, ['Status corrected']);
  },

  async 'a withdrawn note leaves the saved copy of a booking that is not opened again'(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    const { revision } = await world.addNote(booking, SLIP);
    await user.refresh();
    await seeSaved(user, SLIP);
    await world.withdrawNote(booking, revision);
    await user.refresh();
    await seeSaved(user, SLIP, false);
    await eventually(async () => {
      const notices = await user.notifications();
      assert.match(notices.at(-1).title, /The port withdrew a note$/);
      // The stand-in for a browser's notifications keeps those that were closed.
      if (user.platform !== 'web') assert.equal(notices.length, 1);
    });
    await user.tap(card(booking));
    await user.seeParts('timeline-entry', [/^The port withdrew a note/, /^Confirmed/]);
  },

  async "a ship's note that is withdrawn leaves no empty entry, and no notice of one"(scene) {
    const { user, world } = scene;
    const ship = await world.addSailing();
    const { booking } = await withNotifications(scene);
    await user.close();
    await world.changeSailing(ship, { note: SLIP });
    await world.withdrawNote(booking, 2);
    await user.open();
    await user.tap(card(booking));
    await user.seeParts('timeline-entry', [/^The port withdrew a note/, /^Confirmed/]);
    await eventually(async () => {
      const [notice, ...others] = await user.notifications();
      assert.match(notice?.title, /The port withdrew a note$/);
      assert.deepEqual(others, []);
    });
  },

  async "a note that is withdrawn from a past booking is gone at the app's next start"(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    await world.move(booking, ['cancelled'], SLIP);
    await openPast(user, booking);
    await user.see(SLIP);
    await user.tap('Back');
    await user.tap('Home');
    await seeSaved(user, SLIP);
    await user.close();
    await world.withdrawNote(booking, 2);
    await user.open();
    await user.see('No active shipments');
    await seeSaved(user, SLIP, false);
  },

  async 'a note that is withdrawn from a past booking leaves an open app when it reconnects'(
    scene,
  ) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    await world.move(booking, ['cancelled'], SLIP);
    await user.refresh();
    await seeSaved(user, SLIP);
    await user.setAirplaneMode(true);
    await user.see(OFFLINE);
    await world.withdrawNote(booking, 2);
    await user.setAirplaneMode(false);
    await seeSaved(user, SLIP, false);
  },

  async "staff read the clerk's name on an entry, and the customer reads the port"(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    await world.move(booking, ['received_at_port', 'dispatched']);
    const [{ actor_name }] = (await world.undo(booking)).events.slice(-1);
    await user.refresh();
    await user.tap(card(booking, 'Received at Port'));
    await user.seeParts('timeline-entry', [/^Status corrected/, /By the port$/, /By you$/]);
    await user.seeNo(actor_name);

    await user.switchTo('desk');
    await signIn(user, await world.staff());
    await user.tap(card(booking));
    await user.seeParts('timeline-entry', [
      new RegExp(`It had been entered by ${actor_name}`),
      new RegExp(`By ${actor_name}$`),
      /By the customer$/,
    ]);
  },
};
