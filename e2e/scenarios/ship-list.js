import assert from 'node:assert/strict';
import { daysFromToday, today } from '../../domain/dates.js';
import { NOTE, openSailing, scan, tickRow } from '../support/desk.js';
import { atShip, failRefreshes, RIGHT_SHIP, statusesOf } from '../support/sailings.js';
import { signIn } from '../support/steps.js';
import { eventually } from '../support/user.js';

const FIND = 'Find by plate, ID or name';
const listed = (leaves, arrives) => ({
  departs_on: daysFromToday(leaves),
  arrives_on: daysFromToday(arrives),
});
const datesOf = ({ departs_on, arrives_on }) => ({ departs_on, arrives_on });

export default {
  async 'a list has all that is on the ship or expected, ticks the expected, and prints'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [expected, aboard] = await world.fillYard(2);
    const due = await world.book(await world.customer());
    await world.move(aboard, ['dispatched']);
    await world.change(aboard, { sailing_id: sailing.id });
    await world.changeSailing(sailing, { full: true });
    const [other] = await world.fillYard(1);
    await atShip(scene, sailing);
    await user.see('1 of 2 ticked');
    await user.seeChosen(tickRow(expected));
    await user.see(new RegExp(`${other.plate}.*\nNot expected`));
    await user.see(new RegExp(`${aboard.plate}.*\nAboard`));
    await user.see(new RegExp(`${due.plate}.*\nNot received yet`));

    await user.tap('Print loading list');
    const [page] = await eventually(async () => {
      assert.equal((await user.printed()).length, 1);
      return user.printed();
    });
    const rows = `${due.plate}.*Not received yet.*${expected.plate}.*In yard.*${aboard.plate}.*Aboard`;
    assert.match(page, new RegExp(`Loading list: Sample Ship.*${rows}.*3 vehicles in all`, 's'));
    assert.ok(!page.includes(other.plate));
  },

  async 'Tick all and Untick all act on the rows that the search shows'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing(listed(0, 8));
    const staying = await world.fillYard(3);
    const going = [];
    for (const plate of ['QAB1', 'QAB2']) going.push(...(await world.fillYard(1, { plate })));
    await atShip(scene, sailing);
    await user.tap('Tick all');
    await user.type(FIND, 'YRD');
    await user.seeNo('QAB1');
    await user.tap('Untick all');
    await user.see('2 of 5 ticked');
    await user.type(FIND, '');
    await user.see('QAB1');
    await user.tap('Untick all');
    await user.type(FIND, 'QAB');
    await user.seeNo(staying[0].plate);
    await user.tap('Tick all');
    await user.tap('Depart with 2 vehicles');
    await user.seeNo('not today');
    await user.tap('Yes, depart');
    await user.see('Sample Ship departed with 2 vehicles');
    assert.deepEqual(await statusesOf(world, going), Array(2).fill('dispatched'));
    assert.deepEqual(await statusesOf(world, staying), Array(3).fill('received_at_port'));
  },

  async 'each scan ticks its vehicle or says why not, and the reasons stay'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [first, second, third] = await world.fillYard(3);
    const [sabah] = await world.fillYard(1, { route_id: 'KLG-BKI' });
    const due = await world.book(await world.customer());
    await atShip(scene, sailing);
    await user.tap('Untick all');
    const [justCome] = await world.fillYard(1);
    const unknown = { booking_code: 'RR00000000' };
    for (const { booking_code } of [first, sabah, first, due, unknown, justCome, second]) {
      await scan(user, booking_code);
    }
    await user.see('3 of 4 ticked');
    await user.see('3 scans were not ticked');
    await user.see(`${sabah.plate}: booked for Port Klang → Port Kota Kinabalu`);
    await user.see(`${due.plate}: not received yet`);
    await user.see('RR00000000: no booking has this ID');
    await user.tap('Got it');

    await user.tap('Depart with 3 vehicles');
    await user.seeEnabled('Yes, depart');
    await scan(user, third.booking_code);
    await user.tap('Depart with 4 vehicles');
    await world.spoil({ call: '/depart', delay: 2000 });
    await user.tap('Yes, depart');
    await scan(user, due.booking_code);
    await user.see('Sample Ship departed with 4 vehicles');
    await user.see(`${due.booking_code}: scanned during a save`);
  },

  async 'a scan during a save stays out of the note in the sheet'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [{ booking_code }] = await world.fillYard(1);
    await atShip(scene, sailing);
    await user.tap('Depart with 1 vehicle');
    await user.type(NOTE, 'Deck 2 ');
    await world.spoil({ call: '/depart', delay: 3000 });
    await user.tap('Yes, depart');
    await scan(user, booking_code);
    await user.leave(NOTE);
    await user.seeValue(NOTE, 'Deck 2 ');
  },

  async 'a move on another day says so, and records the real dates'(scene) {
    const { user, world } = scene;
    await world.addSailing(listed(-4, -1));
    await signIn(user, await world.staff());
    await user.tap('Sailings');
    await user.see('Late leaving');
    await user.tap(/^Sample Ship, Planned/);
    await user.tap('Depart with 0 vehicles');
    await user.see(/listed to leave on .*, not today/);
    await user.pickDate(daysFromToday(-2), 'Departure date');
    await user.tap('Yes, depart');
    await user.see('Sample Ship departed with');
    assert.deepEqual(datesOf((await world.sailings())[0]), listed(-2, 1));

    await user.tap(/^Sample Ship, At sea/);
    await user.tap('Arrive with 0 vehicles');
    await user.see(/listed to arrive on .*, not today/);
    await user.tap('Yes, arrive');
    await user.see('Sample Ship arrived with');
    assert.deepEqual(datesOf((await world.sailings())[0]), listed(-2, 0));
  },

  async 'a ship months ahead, or another port’s, departs only once the clerk has checked'(scene) {
    const { user, world } = scene;
    const april = await world.addSailing({ vessel: 'April Ship', ...listed(90, 98) });
    const theirs = await world.addSailing({ route_id: 'KCH-KLG', ...listed(0, 8) });
    await atShip(scene, theirs, 'Port Klang');
    await user.see('This ship leaves from Port Kuching, not from your port.');
    await user.tap(/^Depart with/);
    await user.seeDisabled('Yes, depart');
    await user.tap('Go back');
    await user.tap('Back');

    await openSailing(user, april);
    await user.tap(/^Depart with/);
    await user.see(/listed to leave on .*, not today/);
    await user.seeDisabled('Yes, depart');
    await user.tap(RIGHT_SHIP);
    await user.tap('Yes, depart');
    await user.see('April Ship departed');
    const left = (await world.sailings()).find(({ id }) => id === april.id);
    assert.equal(left.departs_on, today());
  },

  async 'when a colleague departs the ship, the clerk is told and offered no Arrive'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [gone, left] = await world.fillYard(2);
    await atShip(scene, sailing, 'Port Klang');
    await user.seeEnabled('Depart with 2 vehicles');
    await failRefreshes(world);
    await user.tap('Depart with 2 vehicles');
    await world.depart(sailing, [gone]);
    await user.tap('Yes, depart');
    await user.see('Sample Ship has been marked as at sea');
    await user.seeNo(/(Depart|Arrive) with/);
    assert.deepEqual(await statusesOf(world, [left]), ['received_at_port']);
    await user.tap("I've checked, carry on");
    await user.seeDisabled('Add 0 vehicles to this ship');
  },

  async 'an arrived ship with a car still aboard stays on top, marked'(scene) {
    const { user, world } = scene;
    await world.addSailing({ vessel: 'Next Ship', ...listed(2, 10) });
    const sailing = await world.addSailing();
    const [landed, aboard] = await world.fillYard(2);
    await world.depart(sailing, [landed, aboard]);
    await world.arrive(sailing, [landed]);
    await signIn(user, await world.staff());
    await user.tap('Sailings');
    await user.see(/Sample Ship.*1 still aboard.*Next Ship/s);
    await openSailing(user, sailing);
    await user.see(new RegExp(`${landed.plate}.*\nArrived`));
    await user.tap('Arrive with 1 vehicle');
    await user.tap('Yes, arrive');
    await user.see(/Next Ship.*Sample Ship/s);
    await user.seeNo('still aboard');
  },
};
