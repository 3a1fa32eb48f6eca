import assert from 'node:assert/strict';
import {
  asCustomer,
  backToHome,
  KLANG_TO_KK,
  NO_FARE,
  OFFLINE,
  seeStatus,
  toReview,
} from '../support/steps.js';

const CONFIRM = '^POST /bookings$';
const ASKING = '^GET /booking-requests';
const UNSURE = 'Your booking may have gone through';
const EARLIER = 'Your earlier booking went through';

/** Confirms a Honda City and gets no answer, nor any to the app's questions about it. */
async function confirmUnanswered(scene, reply = 'lost') {
  const { user, world } = scene;
  await asCustomer(scene);
  await toReview(user);
  await world.spoil({ call: CONFIRM, times: 1, reply });
  await world.spoil({
    call: ASKING,
    reply: { status: 500, body: '{"error":{"code":"internal"}}' },
  });
  await user.tap('Confirm booking');
  await user.see(UNSURE);
  await user.seeNo(OFFLINE);
}

const booked = async (world) =>
  (await world.bookings()).map(({ plate, route_id, status }) => `${plate} ${route_id} ${status}`);

export default {
  async 'two presses in one frame, on a slow link, book and navigate once'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await world.spoil({ call: CONFIRM, delay: 2000 });
    await user.doubleTap('Confirm booking');
    await user.seeDisabled('Edit route');
    await seeStatus(user, 'Confirmed');
    await user.seeNo(/already|earlier|may have/);
    assert.equal((await world.calls(CONFIRM)).length, 1);
    await backToHome(user, 1);
  },

  async 'after a lost reply and a restart, the app finds the booking without booking again'(scene) {
    const { user, world } = scene;
    await confirmUnanswered(scene);
    await user.close();
    await world.mend();
    await user.open();
    await user.see('ABC1234 is booked for RM 1,850');
    await user.seeNo(/may have|unfinished/);
    assert.equal((await world.calls(CONFIRM)).length, 1);
  },

  async 'a Confirm that never arrived is reported as not booked, and can be sent again'(scene) {
    const { user, world } = scene;
    await confirmUnanswered(scene, 'refused');
    await world.mend();
    await user.see('Not booked yet');
    assert.deepEqual(await booked(world), []);
    await user.tap('Confirm booking');
    await user.see('Booking confirmed');
    assert.deepEqual(await booked(world), ['ABC1234 KLG-KCH confirmed']);
  },

  async 'a car whose unanswered booking was cancelled is booked anew'(scene) {
    const { user, world } = scene;
    await confirmUnanswered(scene);
    await world.move((await world.bookings())[0], ['cancelled']);
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    assert.deepEqual(await booked(world), [
      'ABC1234 KLG-KCH confirmed',
      'ABC1234 KLG-KCH cancelled',
    ]);
  },

  async 'a second car entered after a lost reply is booked as well as the first'(scene) {
    const { user, world } = scene;
    await confirmUnanswered(scene);
    await user.tap('Edit vehicle');
    await user.type('Registration plate', 'QAA 88');
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await user.see('Booking confirmed');
    await user.see('QAA88');
    assert.deepEqual(await booked(world), ['QAA88 KLG-KCH confirmed', 'ABC1234 KLG-KCH confirmed']);
  },

  async 'a route edited during a slow Confirm is kept in the draft, and the customer is told'(
    scene,
  ) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await world.spoil({ call: CONFIRM, delay: 7000 });
    await user.tap('Confirm booking');
    await user.tap('Back');
    await user.tap('Back');
    await user.tap(KLANG_TO_KK);
    await user.see(EARLIER);
    await user.seeNo('Booking confirmed');
    await user.tap('Back');
    await user.see(new RegExp(`Port Kota Kinabalu · Honda City.*${EARLIER}`, 's'));
    assert.deepEqual(await booked(world), ['ABC1234 KLG-KCH confirmed']);
  },

  async 'with a Confirm unanswered and its fare removed, nothing can be booked unseen'(scene) {
    const { user, world } = scene;
    await confirmUnanswered(scene, 'refused');
    await world.unsetFare('KLG-KCH', 'sedan');
    await user.restart();
    await user.tap('Continue booking');
    await user.see(UNSURE);
    await user.see(NO_FARE);
    await user.seeDisabled('Confirm booking');
    assert.deepEqual(await booked(world), []);
  },
};
