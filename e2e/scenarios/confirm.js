import assert from 'node:assert/strict';
import { reconnectToSee } from '../support/reconnect.js';
import {
  asCustomer,
  backToHome,
  KLANG_TO_KK,
  NO_FARE,
  seeFare,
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
  const { customer } = await asCustomer(scene);
  await toReview(user);
  await world.spoil({ call: CONFIRM, times: 1, reply });
  await world.spoil({
    call: ASKING,
    reply: { status: 500, body: '{"error":{"code":"internal"}}' },
  });
  await user.tap('Confirm booking');
  await user.see(UNSURE);
  await user.seeNo("We can't reach Seberang");
  return { customer, sent: (await world.calls(CONFIRM))[0].body };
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
    await user.restart();
    // The answer waits until the app is up, so that a slow start cannot outlast the toast.
    await user.see(UNSURE);
    await world.mend();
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
    await user.see('QAA88 is booked for RM 1,850. Your earlier booking for ABC1234 went through');
    await seeStatus(user, 'Confirmed');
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

  async 'messages about an unanswered Confirm name what was sent, not what is typed since'(scene) {
    const { user, world } = scene;
    const sent = /^Honda City · ABC1234\nPort Klang → Port Kuching\n.+ · RM 1,850$/;
    await confirmUnanswered(scene, 'refused');
    await user.tap('Edit vehicle');
    await user.type('Registration plate', 'QAA 88');
    await user.type('Model', 'Civic');
    await user.tap('Review booking');
    await user.see('Check your booking');
    await user.seeParts('attempt', [sent]);
    await backToHome(user, 3);
    await user.see(/Honda Civic.*may have gone through/s);
    await user.seeParts('attempt', [sent]);
    await world.mend();
    await user.see('Not booked yet');
    await user.seeParts('attempt', [sent]);
    await user.tap('Discard draft');
    await user.see('If your booking for ABC1234 does go through');
  },

  async 'a Confirm that arrives after "Not booked yet" settles the draft'(scene) {
    const { user, world } = scene;
    const { customer, sent } = await confirmUnanswered(scene, 'refused');
    await world.mend();
    await backToHome(user, 3);
    await user.see('Not booked yet');
    const booking = await world.book(customer, sent);
    await user.refresh();
    await user.see(booking.booking_code);
    await user.seeNo(/Not booked|unfinished/);
  },

  async 'a Confirm that arrives while the app is closed settles the draft at its start'(scene) {
    const { user, world } = scene;
    const { customer, sent } = await confirmUnanswered(scene, 'refused');
    await world.mend();
    await user.see('Not booked yet');
    await user.close();
    const booking = await world.book(customer, sent);
    await user.open();
    await user.see(booking.booking_code);
    await user.seeNo(/Not booked|unfinished/);
  },

  async 'a draft switched to Motorcycle after a lost reply resumes at the Vehicle step'(scene) {
    const { user } = scene;
    await confirmUnanswered(scene);
    await user.tap('Edit vehicle');
    await user.tap('Motorcycle');
    await user.restart();
    await user.tap('Continue booking');
    await user.seeChosen('Motorcycle');
    await user.seeParts('attempt', [/^Honda City · ABC1234/]);
    await user.seeNo(NO_FARE);
  },

  async 'the advised class cannot be switched to while Confirm is on its way'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user, { make: 'Toyota', model: 'Hilux' });
    await user.seeEnabled('Switch to Big Car');
    await world.spoil({ call: CONFIRM, reply: 'never' });
    await user.tap('Confirm booking');
    await user.seeDisabled('Switch to Big Car');
  },

  async 'a fare that goes and returns under "The fare has changed" is never booked unseen'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await user.seeEnabled('Confirm booking');
    await world.setFare('KLG-KCH', 'sedan', 1600);
    await user.tap('Confirm booking');
    await user.seeEnabled('Confirm at RM 1,600');
    await world.setRouteOpen('KLG-KCH', false);
    await reconnectToSee(user, 'That route is no longer available');
    await user.seeNo(NO_FARE);
    await world.setFare('KLG-KCH', 'sedan', 1990);
    await world.setRouteOpen('KLG-KCH', true);
    await reconnectToSee(user, 'RM 1,990');
    await seeFare(user, /It was RM 1,600.*RM 1,990$/s);
    await user.seeNo('Confirm at');
    await user.tap('Confirm booking');
    await user.seeParts('ticket-total', [/RM 1,990$/]);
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
