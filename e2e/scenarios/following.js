import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { catalogueOf } from '../../domain/language.js';
import { asCustomer, card, OFFLINE, seeStatus, signOut, slowRefreshes } from '../support/steps.js';
import { eventually } from '../support/user.js';

const DAY_MS = 86_400_000;
const { date, shortDate } = catalogueOf('en');
const long = (days) => date(daysFromToday(days));
const short = (days) => shortDate(daysFromToday(days));
const seeArrival = (user, ...lines) =>
  user.seeParts('arrival', [new RegExp(`^${lines.join('\n')}$`)]);

export default {
  async 'a booking is dated by its ship, through a delay, until it can be collected'(scene) {
    const { user, world } = scene;
    const dates = { departs_on: daysFromToday(3), arrives_on: daysFromToday(11) };
    const ship = await world.addSailing({ route_id: 'KLG-KCH', vessel: 'MV Contoh', ...dates });
    const { booking } = await asCustomer(scene, {});
    await user.tap(new RegExp(`${booking.booking_code}, Drop-off ${long(1)}$`));
    const expected = `Expected on MV Contoh, leaving ${short(3)}, arriving about ${short(11)}`;
    await seeArrival(user, 'Arrives about', long(11), expected);

    await world.move(booking, ['received_at_port']);
    await user.tap('Back');
    await user.tap('History');
    await user.tap(new RegExp(`${booking.booking_code}, Arrives about ${long(11)}$`));
    await world.addNote(booking, 'Mirror folded\nKeys in the office');
    await world.depart(ship, [booking]);
    await world.changeSailing(ship, { arrives_on: daysFromToday(13), note: 'Monsoon' });
    await user.refresh();
    await seeArrival(user, 'Arrives about', `was ${short(11)}`, long(13), 'Aboard MV Contoh');
    await user.seeParts('timeline-entry', [
      new RegExp(`^Arrival delayed\n.*By the port\nArrival: ${short(11)} → ${short(13)}\nMonsoon$`),
      /^Dispatched\n.*By the port$/,
      /^Note from the port\n.*\nMirror folded\nKeys in the office$/,
      /^Received at Port/,
      /^Confirmed\n.*By you$/,
    ]);
    await user.tap('Back');
    await user.see(`${short(13)} (was ${short(11)})`);

    await world.shiftClock(14 * DAY_MS);
    await user.refresh();
    await user.tap(new RegExp(`Running late due ${short(13)}$`));
    await seeArrival(user, 'Running late', `MV Contoh was due on ${short(13)}.*`);
    await world.arrive(ship);
    await user.refresh();
    await seeArrival(user, 'Ready to collect', `Arrived on ${long(0)}`);
    await user.see('in person, or name someone to collect it');
  },

  async 'with no sailings and no details there is no date and no empty frame'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await world.move(booking, ['received_at_port', 'dispatched']);
    await user.refresh();
    await user.tap(card(booking, 'Dispatched'));
    await seeStatus(user, 'Dispatched');
    await user.seeParts('arrival', []);
    await user.seeParts('port-card', []);
    await user.tap('Back');
    await user.seeEnabled(new RegExp(`Dispatched, Booking ID ${booking.booking_code}$`));
    await user.tap('Profile');
    await user.see('Privacy notice');
    await user.seeNo('Contact us');
  },

  async "the operator's details follow the booking, and the confirmation is made offline"(scene) {
    const { user, world } = scene;
    const operator = await world.setOperator();
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.seeParts('port-card', [/^Where to drop off\nPort Klang\n.*03-0000 0001.*letter/s]);
    await world.move(booking, ['received_at_port']);
    await user.refresh();
    await user.seeParts('port-card', [/^Where to collect\nPort Kuching\n.*person collecting/s]);

    await user.setAirplaneMode(true);
    await user.see(OFFLINE);
    await user.tap(/^Print .*confirmation/);
    const [page] = await eventually(async () => {
      assert.equal((await user.printed()).length, 1);
      return user.printed();
    });
    for (const words of [operator.name, booking.plate, 'RM 1,850', 'This is not a receipt']) {
      assert.ok(page.includes(words), words);
    }
    if (user.platform !== 'web') {
      await user.tap('Share confirmation as PDF');
      await eventually(() =>
        assert.equal(user.savedFiles()[0].name, `${booking.booking_code}.pdf`),
      );
    }
    await user.seeNo("Couldn't make the confirmation");

    await user.tap('Back');
    await user.tap('Profile');
    await user.seeEnabled(`Call ${operator.phone}`);
    await user.tap('Privacy notice');
    await user.see(`This service is run by ${operator.name}`);
    if (user.platform !== 'web') {
      await user.tap('Back');
      await signOut(user);
      await eventually(() => assert.deepEqual([...user.device().files], []));
    }
  },

  async 'a customer whose booking the port had just cancelled is told so'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.see('Timeline');
    await user.tap('Cancel booking');
    await user.type('Reason (optional)', 'Sold the car');
    await slowRefreshes(world);
    await world.move(booking, ['cancelled'], 'Route suspended');
    await user.tap('Yes, cancel it');
    await user.see('The port had already cancelled this booking');
    assert.doesNotMatch(await user.text(), /Booking cancelled/);
  },

  async 'a cancel whose reply is lost is found to have worked, without being sent again'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.tap('Cancel booking');
    await world.spoil({ call: '/cancel', reply: 'lost' });
    await user.tap('Yes, cancel it');
    await user.see('Booking cancelled');
    await seeStatus(user, 'Cancelled');
    assert.equal((await world.calls('/cancel')).length, 1);
  },
};
