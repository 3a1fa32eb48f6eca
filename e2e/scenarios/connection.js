import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { asCustomer, card, seeStatus, signIn, signOut, toReview } from '../support/steps.js';
import { eventually } from '../support/user.js';

const EVERY_API_CALL = '^\\w+ /(auth|me|routes|fares|bookings|deletion|device|health)';
const OUT_OF_REACH = "We can't reach Seberang";
const SERVER_FAULT = { status: 500, body: '{"error":{"code":"internal","message":"x"}}' };

export default {
  async 'with the server down, cached screens survive a restart, and the app recovers'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.see('Timeline');
    await world.spoil({ call: EVERY_API_CALL, reply: 'refused' });
    await user.refresh();
    await user.see(OUT_OF_REACH);
    await user.seeNo('offline');
    await eventually(async () => assert.match(await user.storage(), /unreachable/));

    await user.restart();
    await user.see(new RegExp(`${OUT_OF_REACH}.*Last updated.*${booking.booking_code}`, 's'));
    await user.tap(card(booking));
    await user.seeParts('timeline-entry', [/^Confirmed/]);
    await world.move(booking, ['received_at_port']);
    await world.mend();
    await seeStatus(user, 'Received at Port');
    await user.seeNo(/can't reach|Last updated/);
  },

  async '"You\'re offline" is said only while the phone is'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await user.setAirplaneMode(true);
    await user.see("You're offline, connect to confirm");
    await user.setAirplaneMode(false);
    await user.seeEnabled('Confirm booking');
    await world.spoil({ call: EVERY_API_CALL, reply: 'refused' });
    await user.tap('Edit vehicle');
    await user.see(OUT_OF_REACH);
    await user.tap('Review booking');
    await user.seeDisabled('Confirm booking');
    await user.seeNo('offline');
    await world.mend();
    await user.seeEnabled('Confirm booking');
  },

  async 'a failed list says so and offers a retry; it never looks empty'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await user.tap('History');
    await world.spoil({ call: 'status=past', reply: SERVER_FAULT });
    await user.tap('Past');
    await user.see("Couldn't load this");
    await user.seeNo('No shipments yet');
    await world.mend();
    await user.tap('Try again');
    await user.see('No shipments yet');
  },

  async "a Wi-Fi sign-in page in place of the server's answer is not a success"(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await world.spoil({
      call: '^POST /bookings',
      reply: { status: 200, body: '<h1>Hotel Wi-Fi</h1>' },
    });
    await user.tap('Confirm booking');
    await user.see('Not booked yet');
    await user.seeNo('Booking confirmed');
  },

  async 'a failed cancel says so and keeps its reason for the retry'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.tap('Cancel booking');
    await user.type('Reason (optional)', 'Plans changed');
    await world.spoil({ call: '/cancel', times: 1, reply: SERVER_FAULT });
    await user.tap('Yes, cancel it');
    await user.see('Not saved. Please try again.');
    await user.tap('Yes, cancel it');
    await user.seeParts('timeline-entry', [/^Cancelled.*Plans changed/s, /^Confirmed/]);
  },

  async 'a slow reply for one customer never reaches the next'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await world.spoil({ call: '^GET /bookings', times: 1, delay: 3000 });
    await user.refresh();
    const landed = sleep(4500);
    await signOut(user);
    await signIn(user, await world.customer());
    await user.see('No active shipments');
    await landed;
    await user.setAirplaneMode(true);
    await user.see(/Last updated.*No active shipments/s);
    assert.ok(!(await user.storage()).includes(booking.id));
  },

  async 'a reply at 12 s succeeds'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await world.spoil({ call: '^POST /bookings', delay: 12_000 });
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed', 25_000);
  },

  async 'a server that never answers counts as unreachable'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await world.spoil({ call: EVERY_API_CALL, reply: 'never' });
    await user.tap('Confirm booking');
    await user.see(/We can't reach Seberang.*may have gone through/s, 25_000);
    await user.seeDisabled('Confirm booking');
  },
};
