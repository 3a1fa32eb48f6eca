import assert from 'node:assert/strict';
import { seeNotifications } from '../support/news.js';
import { asCustomer, card, seeStatus, signIn, slowRefreshes, toReview } from '../support/steps.js';
import { eventually } from '../support/user.js';

async function bookInApp(scene) {
  const { customer } = await asCustomer(scene);
  await toReview(scene.user);
  await scene.user.tap('Confirm booking');
  await seeStatus(scene.user, 'Confirmed');
  return { customer, booking: (await scene.world.bookings())[0] };
}

export default {
  async 'a change reaches the open screen by itself, with one notification per event'(scene) {
    const { user, world } = scene;
    const { booking } = await bookInApp(scene);
    await world.move(booking, ['received_at_port', 'dispatched']);
    await seeStatus(user, 'Dispatched', 25_000);
    await user.see('Next: the ship docks at Port Kuching');
    await seeNotifications(user, booking, ['Received at Port', 'Dispatched']);

    await user.tap('Back');
    await world.move(booking, ['arrived', 'collected']);
    await user.refresh();
    await user.see('No active shipments');
    await seeNotifications(user, booking, [
      'Received at Port',
      'Dispatched',
      'Arrived',
      'Collected',
    ]);
  },

  async "no notification comes for the customer's own action"(scene) {
    const { user, world } = scene;
    const { customer } = await bookInApp(scene);
    await user.tap('Cancel booking');
    await user.tap('Yes, cancel it');
    await seeStatus(user, 'Cancelled');

    const other = await world.book(customer);
    await world.move(other, ['received_at_port']);
    await user.tap('Back');
    await user.refresh();
    await seeNotifications(user, other, ['Received at Port']);
  },

  async 'with permission denied, tracking works and Profile shows the hint'(scene) {
    const { user, world } = scene;
    user.answerPermission('denied');
    await user.restart();
    const { booking } = await bookInApp(scene);
    await world.move(booking, ['received_at_port']);
    await user.refresh();
    await seeStatus(user, 'Received at Port');
    await user.tap('Back');
    await user.tap('Profile');
    await user.see('Enable notifications for Seberang in your settings');
    assert.deepEqual(await user.notifications(), []);
  },

  async 'the device is registered, and the hint goes once notifications are allowed'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await user.tap('Profile');
    await user.tap('Enable notifications');
    await user.seeNo('Notifications are off');
    const [{ body }] = await world.calls('^PUT /device-token');
    assert.match(body.token, /^local:[0-9a-f-]{36}$/);
    assert.equal(body.platform, user.platform);
  },

  async 'Copy puts the booking ID on the clipboard'(scene) {
    const { user } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.tap('Copy booking ID');
    await user.see('Booking ID copied');
    assert.equal(await user.clipboard(), booking.booking_code);
  },

  async 'a cancel that staff got ahead of says why it failed'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.see('Timeline');
    await user.tap('Cancel booking');
    await slowRefreshes(world);
    await world.move(booking, ['received_at_port']);
    await user.tap('Yes, cancel it');
    await user.see('Not cancelled: this booking is now Received at Port');
  },

  async 'History loads older bookings on scrolling, and refreshes them in one request'({
    user,
    world,
  }) {
    const customer = await world.customer();
    const oldest = await world.book(customer);
    await world.move(oldest, ['cancelled']);
    for (let count = 0; count < 31; count += 1) {
      await world.move(await world.book(customer), ['cancelled']);
    }
    await signIn(user, customer);
    await user.tap('History');
    await user.tap('Past');
    await user.see('Cancelled');
    assert.deepEqual(await world.calls('cursor='), []);
    await eventually(async () => {
      await user.scrollToEnd();
      await user.see(oldest.booking_code, 200);
    }, 30_000);

    await user.refresh();
    await eventually(async () => assert.equal((await world.calls('limit=32')).at(0).status, 200));
    await user.see(oldest.booking_code);
    assert.equal((await world.calls('cursor=')).length, 1);
  },
};
