import assert from 'node:assert/strict';
import { atDesk, NOTE, saveUpdate, SEARCH, seeRows } from '../support/desk.js';
import { card, seeStatus, signIn, slowRefreshes } from '../support/steps.js';

const statusesOf = async (world, booking) =>
  (await world.read(booking)).events.map(({ status }) => status);

export default {
  async 'the queue has a port’s four lists, filters, and one search that looks past them'(scene) {
    const { user, world } = scene;
    const { bookings } = await atDesk(
      scene,
      { plate: 'DUE1' },
      { plate: 'LATE2' },
      { plate: 'YARD3', route_id: 'KLG-BKI' },
      { plate: 'HERE4', route_id: 'KCH-KLG' },
    );
    const [due, overdue, inYard, arrived] = bookings;
    const other = await world.book(await world.customer({ full_name: "Nur 'Ain Contoh" }));
    await world.setDropoff(due, 0);
    await world.setDropoff(overdue, -2);
    await world.move(inYard, ['received_at_port']);
    await world.move(arrived, ['received_at_port', 'dispatched', 'arrived']);

    await user.tap('Port Klang');
    const lists = { 'Due today': due, Overdue: overdue, 'In yard': inYard, 'To collect': arrived };
    for (const [list, booking] of Object.entries(lists)) {
      await user.tap(`${list}: 1`);
      await seeRows(user, booking);
    }
    await user.tap('Status: All statuses');
    await user.tap('Received at Port');
    await seeRows(user, inYard);
    await user.tap('Route: All routes');
    await user.tap('Port Klang → Port Kuching');
    await user.see('No bookings found');

    await user.type(SEARCH, 'nur ’ain');
    await seeRows(user, other);
    await user.type(SEARCH, '+60 13-812 3456');
    await seeRows(user, arrived, inYard, overdue, due);
    await user.type(SEARCH, 'late 2');
    await seeRows(user, overdue);
    await user.type(SEARCH, due.booking_code.toLowerCase().replace(/^rr/, 'rr '));
    await seeRows(user, due);

    await user.restart();
    await user.seeEnabled('Your port: Klang');
  },

  async 'Enter opens the exact plate that is typed now, never what was typed before'(scene) {
    const { user, world } = scene;
    const { bookings } = await atDesk(scene, { plate: 'WAA1' }, { plate: 'WAA2' });
    const [first, second] = bookings;
    await user.type(SEARCH, 'waa');
    await user.enter(SEARCH);
    await seeRows(user, second, first);

    await world.spoil({ call: 'q=WAA1', delay: 600 });
    await user.type(SEARCH, 'waa 1');
    await user.enter(SEARCH);
    await user.type(SEARCH, 'waa 2');
    await world.spoil({ call: 'q=WAA2', delay: 1200 });
    await user.enter(SEARCH);
    await user.seeParts('current-status', [/WAA2/]);
    assert.deepEqual(await world.calls(`/bookings/${first.id}`), []);
  },

  async 'a car is received, and later handed over, in three taps from its ID'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await atDesk(scene, {});
    async function serve(status, question, answer, toast) {
      await user.type(SEARCH, booking.booking_code);
      await user.enter(SEARCH);
      await user.see(/Jelani anak Contoh\n013-812 3456/);
      await user.see(`Next status\n${status}`);
      await user.tap('Save update');
      await user.see(question);
      await user.doubleTap(answer);
      await user.see(toast);
      await user.seeValue(SEARCH, '');
    }

    await serve(
      'Received at Port',
      'Mark WXY1234 as Received at Port?',
      'Yes, save',
      'WXY1234 saved as Received at Port',
    );
    const collector = { collector_name: 'Siti Contoh', collector_phone: '019-876 5432' };
    await world.change(booking, collector, customer);
    await world.move(booking, ['dispatched', 'arrived']);
    await serve(
      'Collected',
      /Mark WXY1234 as Collected\?.*only to.*Jelani anak Contoh.*Siti Contoh, 019-876 5432/s,
      'Yes, Siti Contoh took it',
      'WXY1234 saved as Collected',
    );
    await user.tap(card(booking, 'Collected'));
    await user.see('takes no more updates');
    assert.equal((await world.calls('POST .*/events')).length, 2);
    assert.doesNotMatch(await user.storage(), /Jelani|Siti|8123456|8765432/);
  },

  async 'a clerk whose booking is moved by a colleague is told, and keeps their note'(scene) {
    const { user, world } = scene;
    const { booking } = await atDesk(scene, {});
    await user.tap(card(booking));
    await user.see('Timeline');
    await user.type(NOTE, 'Papers missing');
    await world.move(booking, ['received_at_port']);
    await user.refresh();
    await user.see('This booking is now Received at Port');
    await user.seeValue(NOTE, 'Papers missing');
    await user.tap('Save update');
    await user.see(/Choose the next stat/);
    assert.deepEqual(await statusesOf(world, booking), ['confirmed', 'received_at_port']);
  },

  async 'a save that came second is never reported as saved, even on the same account'(scene) {
    const { user, world } = scene;
    const { bookings } = await atDesk(scene, { plate: 'SAME1' }, { plate: 'GONE2' });
    const outcomes = [
      ['Received at Port', 'Already done: this booking was marked as Received at Port'],
      ['Cancelled', 'Not saved: this booking is now Received at Port'],
    ];
    for (const [index, [state, told]] of outcomes.entries()) {
      await user.tap(card(bookings[index]));
      await user.see('Timeline');
      await user.tap(state);
      await user.tap('Save update');
      await slowRefreshes(world);
      await world.move(bookings[index], ['received_at_port']);
      await user.tap('Yes, save');
      await user.see(told);
      await user.seeNo('saved as');
      await world.mend();
      await user.tap('Back');
    }
  },

  async 'a save with no answer is found out: "Not saved" if it failed, and saved once if not'(
    scene,
  ) {
    const { user, world } = scene;
    const { booking } = await atDesk(scene, {});
    await user.tap(card(booking));
    await world.spoil({ call: '/events', times: 1, reply: 'refused' });
    await saveUpdate(user);
    await user.see('Not saved');
    await world.spoil({ call: '/events', times: 1, reply: 'lost' });
    await user.tap('Yes, save');
    await user.see('WXY1234 saved as Received at Port');
    await user.seeEnabled(card(booking, 'Received at Port'));
    assert.deepEqual(await statusesOf(world, booking), ['confirmed', 'received_at_port']);
  },

  async 'a wrong class is corrected at the fare on screen, and a note goes by itself'(scene) {
    const { user, world } = scene;
    await world.setFare('KLG-KCH', 'sedan', 1850);
    await world.setFare('KLG-KCH', 'big_car', 2500);
    const { booking } = await atDesk(scene, { make: 'Perodua', model: 'Alza' });
    await user.tap(card(booking));
    await user.see('Booked as Sedan, but this model usually ships as Big Car');
    await user.type(NOTE, 'Bring the bank’s letter');
    await user.tap('Correct to Big Car');
    await user.see(/Old fare, Sedan\nRM.1,850.*New fare, Big Car\nRM.2,500/s);
    await world.setFare('KLG-KCH', 'big_car', 2600);
    await user.tap(/^Change at RM.2,500/);
    await user.see(/New fare, Big Car\nRM.2,600/);
    await user.tap(/^Change at RM.2,600/);
    await user.see('WXY1234 is now booked as Big Car');
    await user.seeNo('usually ships as');

    await world.spoil({ call: '/notes', times: 1, reply: 'lost' });
    await user.doubleTap('Send the note only');
    await user.see('Note added to WXY1234');
    await user.seeValue(NOTE, '');
    await seeStatus(user, 'Confirmed');
    const { updates, quoted_price_myr } = await world.read(booking);
    assert.equal(Number(quoted_price_myr), 2600);
    assert.deepEqual(
      updates.map(({ kind }) => kind),
      ['amended', 'note'],
    );
  },

  async 'a dispatch on a sailing that has gone meanwhile says so, and can go without it'(scene) {
    const { user, world } = scene;
    const [booking] = await world.fillYard(1);
    const ship = await world.addSailing({ vessel: 'First Ship' });
    await signIn(user, await world.staff());
    await user.tap(card(booking));
    await user.tap('Dispatched');
    await user.tap(/^Sailing: First Ship/);
    await user.tap(/^First Ship/);
    await world.depart(ship, []);
    await world.arrive(ship);
    await saveUpdate(user);
    await user.see('This ship has already arrived');
    await user.tap('Go back');

    await user.tap('Sailing: Choose a sailing');
    await user.tap('Not named');
    await saveUpdate(user);
    await user.seeEnabled(card(booking, 'Dispatched'));
  },

  async 'one car is dispatched on its expected sailing, and moved when it misses that ship'(scene) {
    const { user, world } = scene;
    const [booking] = await world.fillYard(1);
    await world.addSailing({ vessel: 'First Ship' });
    const second = await world.addSailing({ vessel: 'Second Ship' });
    await world.addSailing({ vessel: 'Sabah Ship', route_id: 'KLG-BKI' });
    await signIn(user, await world.staff());
    await user.tap(card(booking));
    await user.tap('Dispatched');
    await user.tap(/^Sailing: First Ship/);
    await user.seeNo('Sabah Ship');
    await user.tap(/^First Ship/);
    await saveUpdate(user);

    await user.tap(card(booking, 'Dispatched'));
    await user.see('First Ship');
    await user.tap('Move to another sailing');
    await user.tap('Yes, move it');
    await user.see('Choose a sailing');
    await user.tap(/^Second Ship/);
    await user.tap('Yes, move it');
    await user.see(`${booking.plate} is now on Second Ship`);
    assert.equal((await world.read(booking)).sailing.id, second.id);
  },
};
