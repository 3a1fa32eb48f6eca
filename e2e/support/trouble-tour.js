import { asCustomer, enterPassword, KLANG_TO_KK, toReview } from './steps.js';

const DAY_MS = 86_400_000;

/** A Confirm that gets no answer, a date that lapses and a fare that moves. */
export async function troubleTour(user, world, stop) {
  const { customer } = await asCustomer({ user, world });
  await toReview(user);
  await world.spoil({ call: '^POST /bookings$|/health|/booking-requests', reply: 'refused' });
  await user.tap('Confirm booking');
  await user.see('may have gone through');
  await stop('review-unanswered');
  await world.mend();
  await user.see('Not booked yet');
  await user.restart();
  await user.see('Not booked yet');
  await stop('home-not-booked');

  await world.shiftClock(DAY_MS);
  await user.restart();
  await user.tap('Continue booking');
  await user.see('must be tomorrow or later');
  await stop('route-lapsed');
  await world.shiftClock(0);

  await world.endSessions(customer.email);
  await user.restart();
  await user.see('Your session has ended');
  await user.tap('Back');
  await user.tap('Check a fare');
  await user.tap(KLANG_TO_KK);
  await user.type('Model', 'hilu');
  await user.tap(/^Toyota Hilux,/);
  await user.tap('Book this');
  await user.see('Your checked fare');
  await stop('sign-up-with-fare');
  await world.setFare('KLG-BKI', 'big_car', 3400);
  await user.restart();
  await user.see('This fare has changed');
  await stop('sign-in-fare-moved');
  await user.tap('Back');
  await user.seeEnabled('Check a fare');
  await stop('welcome-with-fare');
  await user.tap('Sign in');
  await enterPassword(user, customer);
  await user.see('Which vehicle are you booking?');
  await stop('which-vehicle-sheet');
  await user.tap(/^Book instead/);
  await user.see('Preferred drop-off date');
  await stop('route-fare-moved');
  await world.setRouteOpen('KLG-BKI', false);
  await user.tap('Continue');
  await user.see('That route is no longer available');
  await stop('vehicle-route-closed');
}
