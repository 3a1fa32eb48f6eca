// A customer's date never changes without an entry and one notice.
import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { long, seeArrival, seeNewestEntry, short } from '../support/dates.js';
import { seeNotifications, withNotifications } from '../support/news.js';
import { asCustomer, card } from '../support/steps.js';

const DAY_MS = 86_400_000;
const crossing = (leaves) => ({
  departs_on: daysFromToday(leaves),
  arrives_on: daysFromToday(leaves + 8),
});
const addShip = (world, vessel, leaves) =>
  world.addSailing({ route_id: 'KLG-KCH', vessel, ...crossing(leaves) });
const seeExpected = (user, was, now, ship) =>
  seeArrival(user, 'Expected arrival', `was ${short(was)}`, long(now), ship);

export default {
  async 'a postponement reaches an open booking by itself, and is announced once'(scene) {
    const { user, world } = scene;
    const ship = await addShip(world, 'MV Satu', 3);
    const { booking } = await withNotifications(scene);
    await user.tap(card(booking));
    await user.see(long(11));
    await world.changeSailing(ship, { ...crossing(5), note: 'Monsoon' });
    await seeExpected(user, 11, 13, `On MV Satu, leaving ${short(5)}`);
    await seeNewestEntry(
      user,
      `Arrival delayed\n.*\n.*postponed.*\n.*\nArrival: ${short(11)} → ${short(13)}\nMonsoon`,
    );
    await user.refresh();
    await seeNotifications(user, booking, ['Arrival delayed']);
  },

  async 'a postponement reaches an open Home by itself, also before the drop-off'(scene) {
    const { user, world } = scene;
    const ship = await addShip(world, 'MV Satu', 3);
    const { booking } = await withNotifications(scene);
    await world.changeSailing(ship, crossing(5));
    await user.see(`${short(13)} (was ${short(11)})`);
    await user.see(long(1));
    await seeNotifications(user, booking, ['Arrival delayed']);
  },

  async 'a ship that is called off leaves no date, until another is added'(scene) {
    const { user, world } = scene;
    const ship = await addShip(world, 'MV Satu', 3);
    const { booking } = await withNotifications(scene);
    await user.tap(card(booking));
    await world.removeSailing(ship, 'Engine trouble');
    await user.refresh();
    await seeArrival(user, 'Waiting for a ship', 'There is no arrival date for now.*');
    await user.see('Engine trouble');
    await addShip(world, 'MV Dua', 10);
    await user.refresh();
    await seeExpected(user, 11, 18, 'On MV Dua.*');
    await seeNotifications(user, booking, ['No arrival date for now', 'Ship assigned']);
  },

  async 'a car that is left behind is told so'(scene) {
    const { user, world } = scene;
    const ship = await addShip(world, 'MV Satu', 3);
    await addShip(world, 'MV Dua', 10);
    const { booking } = await withNotifications(scene);
    const other = await world.book(await world.customer());
    for (const one of [booking, other]) await world.move(one, ['received_at_port']);
    await world.depart(ship, [other]);
    await user.refresh();
    await user.tap(/\(was/);
    await seeExpected(user, 11, 18, 'On MV Dua.*');
    await seeNewestEntry(user, 'Arrival delayed\n.*\n.*left behind');
    await seeNotifications(user, booking, ['Received at Port', 'Arrival delayed']);
  },

  async 'a car that is received early gets the next ship, in one notice'(scene) {
    const { user, world } = scene;
    await addShip(world, 'MV Satu', 3);
    await addShip(world, 'MV Tiga', 17);
    const { booking, customer } = await withNotifications(scene);
    await world.change(booking, { dropoff_date: daysFromToday(12) }, customer);
    await world.move(booking, ['received_at_port']);
    await user.refresh();
    await user.tap(card(booking, 'Received at Port'));
    await seeExpected(user, 25, 11, 'On MV Satu.*');
    await seeNotifications(user, booking, ['Received at Port']);
    assert.match((await user.notifications())[0].body, new RegExp(`→ ${short(11)}`));
  },

  async "a ship that is late leaving says so, and not next week's date"(scene) {
    const { user, world } = scene;
    await addShip(world, 'MV Satu', 3);
    await addShip(world, 'MV Dua', 10);
    const { booking } = await asCustomer(scene, {});
    await world.move(booking, ['received_at_port']);
    const due = short(3);
    await world.shiftClock(4 * DAY_MS);
    await user.refresh();
    await user.tap(/Late leaving MV Satu$/);
    await seeArrival(user, 'Late leaving', `MV Satu was due to leave on ${due}.*`);
  },

  async '"was" is a date that this customer was given, never the ship\'s own'(scene) {
    const { user, world } = scene;
    const first = await addShip(world, 'MV Satu', 2);
    const second = await addShip(world, 'MV Dua', 10);
    await world.changeSailing(first, crossing(3));
    await world.changeSailing(second, crossing(12));
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await seeArrival(user, 'Expected arrival', long(11), 'On MV Satu.*');
    await world.move(booking, ['received_at_port']);
    await world.depart(first, [booking]);
    await world.change(booking, { sailing_id: second.id });
    await user.refresh();
    await seeExpected(user, 11, 20, 'Aboard MV Dua');
  },
};
