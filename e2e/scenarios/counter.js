// Slips at the counter, and what the desk does about each.
import assert from 'node:assert/strict';
import { atDesk, NOTE, saveUpdate, scan, SEARCH, seeOpen, seeRows } from '../support/desk.js';
import { card, slowRefreshes } from '../support/steps.js';

const TO_ARRIVED = ['received_at_port', 'dispatched', 'arrived'];
const SITI = { collector_name: 'Siti Contoh', collector_phone: '019-876 5432' };

async function seeNothingChosen(user) {
  const options = (await user.controls()).filter(({ role }) => role === 'radio');
  assert.deepEqual(
    options.filter(({ chosen }) => chosen),
    [],
  );
}

export default {
  async 'a vehicle that is not this desk’s work says why, and has nothing chosen'(scene) {
    const { user, world } = scene;
    const ship = await world.addSailing({ route_id: 'KCH-KLG' });
    const cases = [
      ['KLG-KCH', 1, /Already received on .+ by Trial Staff/],
      ['KCH-KLG', 0, 'This one leaves from Port Kuching'],
      ['BKI-KLG', 1, 'This one is waiting for its ship at Port Kota Kinabalu'],
      ['KLG-KCH', 3, 'This one is to be collected at Port Kuching'],
      ['KCH-KLG', 1, /At sea until \d+.\w+/],
    ];
    const fields = cases.map(([route_id], index) => ({ route_id, plate: `WAA${index}` }));
    const { bookings } = await atDesk(scene, ...fields);
    for (const [index, [, moves]] of cases.entries())
      await world.move(bookings[index], TO_ARRIVED.slice(0, moves));
    await world.depart(ship, [bookings[4]]);
    await user.tap('Port Klang');

    for (const [index, [, , why]] of cases.entries()) {
      await scan(user, bookings[index].booking_code);
      await seeOpen(user, bookings[index]);
      await user.see(why);
      await seeNothingChosen(user);
    }
    await user.seeOptions(['Arrived']);
    await user.tap('Arrived');
    await user.tap('Save update');
    await user.see(/Mark WAA4 as Arrived\?.*At sea until/s);
    await user.tap('Yes, save');
    await user.see('WAA4 saved as Arrived');
  },

  async 'an early vehicle is received as usual, says so, and invites a note of damage'(scene) {
    const { user } = scene;
    const { booking } = await atDesk(scene, {});
    await scan(user, booking.booking_code, { suffix: '' });
    await user.seeChosen('Received at Port');
    await user.see(/Early: its drop-off date is.*Note any dents/s);
    await saveUpdate(user);
    await user.see('WXY1234 saved as Received at Port');
  },

  async 'a scan stays out of a note, which waits for its own booking'(scene) {
    const { user, world } = scene;
    const { bookings } = await atDesk(scene, { plate: 'WAA1' }, { plate: 'WAA2' });
    const [first, second] = bookings;
    await user.tap(card(first));
    await user.type(NOTE, 'Dent in the rear door');
    await scan(user, second.booking_code, { prefix: ']Q1' });
    await seeOpen(user, second);
    await user.see('Your note on WAA1 is not sent');
    await user.seeValue(NOTE, '');

    await scan(user, first.booking_code.toLowerCase());
    await seeOpen(user, first);
    await user.seeValue(NOTE, 'Dent in the rear door');
    await saveUpdate(user);
    await user.see('WAA1 saved as Received at Port');
    assert.equal((await world.read(first)).events.at(-1).note, 'Dent in the rear door');
  },

  async 'a scan during a save opens its booking, and the save is still reported'(scene) {
    const { user, world } = scene;
    const { bookings } = await atDesk(scene, { plate: 'WAA1' }, { plate: 'WAA2' });
    await user.tap(card(bookings[0]));
    await world.spoil({ call: '/events', delay: 2000 });
    await saveUpdate(user);
    await scan(user, bookings[1].booking_code);
    await user.see('WAA1 saved as Received at Port');
    await seeOpen(user, bookings[1]);
  },

  async 'an unknown ID closes the previous vehicle, and says so'(scene) {
    const { user } = scene;
    const { booking } = await atDesk(scene, {});
    await user.tap(card(booking));
    await user.tap('Save update');
    await scan(user, 'RRR0000000');
    await user.see('No booking has the ID RRR0000000');
    await user.seeNo('WXY1234');
  },

  async 'Enter opens the active booking with exactly that plate, and lists a near match'(scene) {
    const { user, world } = scene;
    const { booking: twin, customer } = await atDesk(scene, { plate: 'BMW12' });
    await world.move(twin, ['cancelled']);
    const active = await world.book(customer, { plate: 'BMW12' });
    await world.book(customer, { plate: 'BMW128' });
    const near = await world.book(customer, { plate: 'JKL1234' });

    await user.type(SEARCH, 'JKL 123');
    await user.enter(SEARCH);
    await seeRows(user, near);
    await user.type(SEARCH, 'bmw 12');
    await user.enter(SEARCH);
    await seeOpen(user, active);
    assert.deepEqual(await world.calls(`/bookings/${near.id}`), []);
  },

  async 'a plate that changed under the clerk is shown before anything is saved'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await atDesk(scene, {});
    await user.tap(card(booking));
    await user.see('Timeline');
    await user.tap('Save update');
    await slowRefreshes(world);
    await world.change(booking, { plate: 'NEW9' }, customer);
    await user.tap('Yes, save');
    await user.see(/Not saved: this booking has just been changed.*WXY1234.*NEW9/s);
    await seeNothingChosen(user);
    assert.equal((await world.read(booking)).status, 'confirmed');

    await user.tap('Received at Port');
    await user.tap('Save update');
    await user.see(/Mark NEW9 as Received at Port\?.*WXY1234.*NEW9/s);
    await world.addNote(booking, 'A colleague’s note is no reason to ask again');
    await user.tap('Yes, save');
    await user.see('NEW9 saved as Received at Port');
  },

  async 'a handover records who took the vehicle, and never a representative who was removed'(
    scene,
  ) {
    const { user, world } = scene;
    const { bookings, customer } = await atDesk(scene, { plate: 'REP1' }, { plate: 'GONE2' });
    for (const booking of bookings) {
      await world.move(booking, TO_ARRIVED);
      await world.change(booking, SITI, customer);
    }
    const takerOf = async (booking) => (await world.read(booking)).events.at(-1).collected_by;
    async function askAbout(booking) {
      await scan(user, booking.booking_code);
      await seeOpen(user, booking);
      await user.see(/Siti Contoh.*Timeline/s);
      await user.tap('Save update');
    }

    await askAbout(bookings[0]);
    await user.tap('Yes, Siti Contoh took it');
    await user.see('REP1 saved as Collected');
    assert.equal(await takerOf(bookings[0]), 'collector');

    await askAbout(bookings[1]);
    await slowRefreshes(world);
    await world.change(bookings[1], { collector_name: '', collector_phone: '' }, customer);
    await user.tap('Yes, Siti Contoh took it');
    await user.see('Not saved: this booking has just been changed');
    await user.tap('Collected');
    await saveUpdate(user);
    await user.see('GONE2 saved as Collected');
    assert.equal(await takerOf(bookings[1]), 'customer');
  },

  async 'Back with a note typed asks first'(scene) {
    const { user } = scene;
    const { booking } = await atDesk(scene, {});
    await user.tap(card(booking));
    await user.type(NOTE, 'Papers missing');
    await user.tap('Back');
    await user.tap('Keep the note');
    await user.seeValue(NOTE, 'Papers missing');
    await user.tap('Back');
    await user.tap('Yes, leave');
    await user.tap(card(booking));
    await user.seeValue(NOTE, '');
  },

  async 'a note to the wrong customer is withdrawn once, even if the reply is lost'(scene) {
    const { user, world } = scene;
    const { booking } = await atDesk(scene, {});
    await world.addNote(booking, 'Meant for someone else');
    await user.tap(card(booking));
    await user.tap('Withdraw note: Meant for someone else');
    await world.spoil({ call: '^DELETE', times: 1, reply: 'lost' });
    await user.doubleTap('Yes, withdraw');
    await user.see('Note withdrawn from WXY1234');
    await user.seeNo('Meant for someone else');
    assert.doesNotMatch(JSON.stringify(await world.read(booking)), /someone else/);
    assert.equal((await world.calls('^DELETE')).length, 1);
  },

  async 'the counts agree with a list that is filtered by route, or was being searched'(scene) {
    const { user, world } = scene;
    const [toSabah] = await world.fillYard(1, { route_id: 'KLG-BKI' });
    await world.fillYard(2);
    await atDesk(scene);
    await user.tap('Port Klang');
    await user.tap('In yard: 3');
    await user.tap('Route: All routes');
    await user.tap('Port Klang → Port Kota Kinabalu');
    await user.seeEnabled('In yard: 1');
    await seeRows(user, toSabah);

    await user.type(SEARCH, 'nobody');
    await user.see('No bookings found');
    await user.tap(/^In yard/);
    await user.seeEnabled('In yard: 1');
    await seeRows(user, toSabah);
  },
};
