import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { long, seeArrival, short } from '../support/dates.js';
import {
  asCustomer,
  card,
  fillVehicle,
  OFFLINE,
  seeStatus,
  signOut,
  slowRefreshes,
} from '../support/steps.js';
import { eventually } from '../support/user.js';

const DAY_MS = 86_400_000;

export default {
  async 'a booking is dated by its ship, through a delay, until it can be collected'(scene) {
    const { user, world } = scene;
    const dates = { departs_on: daysFromToday(3), arrives_on: daysFromToday(11) };
    const ship = await world.addSailing({ route_id: 'KLG-KCH', vessel: 'MV Contoh', ...dates });
    const { booking } = await asCustomer(scene, {});
    await user.tap(new RegExp(`${booking.booking_code}, Drop-off ${long(1)}$`));
    await seeArrival(user, 'Expected arrival', long(11), `On MV Contoh, leaving ${short(3)}`);

    await world.move(booking, ['received_at_port']);
    await user.tap('Back');
    await user.tap('History');
    await user.tap(new RegExp(`${booking.booking_code}, Expected arrival ${long(11)}$`));
    await world.addNote(booking, 'Mirror folded\nKeys in the office');
    await world.depart(ship, [booking]);
    await world.changeSailing(ship, { arrives_on: daysFromToday(13), note: 'Monsoon' });
    await user.refresh();
    await seeArrival(user, 'Expected arrival', `was ${short(11)}`, long(13), 'Aboard MV Contoh');
    await user.seeParts('timeline-entry', [
      new RegExp(
        `^Arrival delayed\n.*By the port\n.*later than planned.\nArrival: ${short(11)} → ${short(13)}\nMonsoon$`,
      ),
      /^Dispatched\n.*By the port$/,
      /^Note from the port\n.*\nMirror folded\nKeys in the office$/,
      /^Received at Port/,
      /^Confirmed\n.*By you$/,
    ]);
    await user.tap('Back');
    await user.see(`${short(13)} (was ${short(11)})`);

    await world.shiftClock(14 * DAY_MS);
    await user.refresh();
    await user.tap(new RegExp(`Running late due ${short(13).replace(' ', '\\s')}$`));
    await seeArrival(user, 'Running late', `MV Contoh was due on ${short(13)}.*`);
    await world.arrive(ship);
    await user.refresh();
    await seeArrival(user, 'Ready to collect', `Arrived on ${long(0)}`);
    await user.see('in person, or name a representative');
  },

  async 'with no sailings and no details there is no date and no empty frame'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await world.move(booking, ['received_at_port', 'dispatched']);
    await user.refresh();
    await user.tap(card(booking, 'Dispatched'));
    await seeStatus(user, 'Dispatched');
    await user.seeParts('arrival', []);
    await user.seeParts('port-summary', []);
    await user.see('Ship another vehicle');
    await user.seeNo('Where to collect');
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
    await user.seeParts('port-summary', [
      /Sample terminal, Port Klang.*Mon to Fri.*Bring:.*letter/s,
    ]);
    await user.tap(/^Where to drop off/);
    await user.seeEnabled('Call 03-0000 0001');
    await user.tap('Close');
    await world.move(booking, ['received_at_port']);
    await user.refresh();
    await user.seeParts('port-summary', []);
    await user.tap('Where to collect');
    await user.seeParts('port-sheet', [/^Sample terminal, Kuching.*person collecting/s]);
    await user.tap('Close');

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

  async 'an ended booking gives the day that it ended, and whom to call'(scene) {
    const { user, world } = scene;
    const { ports } = await world.setOperator();
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await world.move(booking, ['received_at_port', 'dispatched', 'arrived', 'collected']);
    await user.refresh();
    await seeArrival(user, 'Collected on', long(0));
    await user.see('Found damage, or something missing? Call Port Kuching.');
    await user.seeEnabled(`Call ${ports.KCH.phone}`);
  },

  async 'the QR code and Share work offline, and Share says what the next visit needs'(scene) {
    const { user, world } = scene;
    await world.setOperator();
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.seeParts('port-summary', [/MyKad/]);
    await user.setAirplaneMode(true);
    await user.tap('Show QR code');
    await user.see('Show this at the desk');
    await user.tap('Close');
    await user.tap(/^Share, /);
    // This browser has no share sheet, so it copies.
    const shared = user.platform === 'web' ? user.clipboard : () => user.device().sharedText;
    const needed = `${booking.booking_code}.*WXY1234.*Drop off on ${long(1)}.*Port Klang.*- Your MyKad`;
    await eventually(async () => assert.match(await shared(), new RegExp(needed, 's')));
    if (user.platform === 'web') await user.see('Details copied');
  },

  async 'Ship another vehicle keeps the route and date, and asks before replacing a draft'(scene) {
    const { user, world } = scene;
    const trip = { route_id: 'KCH-KLG', dropoff_date: daysFromToday(9) };
    const { booking } = await asCustomer(scene, trip);
    await user.tap(card(booking));
    await user.tap('Ship another vehicle');
    await user.seeChosen(/^Port Kuching → Port Klang/);
    await user.tap('Back');
    await user.tap('Ship another vehicle');
    await user.tap('Continue booking');
    await fillVehicle(user);
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await user.see('Booking for ABC1234');
    const { route_id, dropoff_date } = (await world.bookings())[0];
    assert.deepEqual({ route_id, dropoff_date }, trip);
  },

  async 'Ship another vehicle does not take up a date that has passed'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await world.setDropoff(booking, -3);
    await world.move(booking, ['received_at_port']);
    await user.refresh();
    await user.tap(card(booking, 'Received at Port'));
    await user.tap('Ship another vehicle');
    await user.tap('Continue');
    await user.see('Registration plate');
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
