import { accountTour } from './account-tour.js';
import { fareTour } from './fare-tour.js';
import { followingTour } from './following-tour.js';
import { mailTour } from './news.js';
import { shipChoiceTour } from './ship-choice-tour.js';
import { deskTour } from './desk-tour.js';
import {
  card,
  chooseClass,
  enterPassword,
  fillSignUp,
  KLANG_TO_KUCHING,
  signIn,
  signOut,
} from './steps.js';
import { troubleTour } from './trouble-tour.js';

export const LONG_NAME =
  'Wan Nur Contoh Ujian Percubaan Panjang binti Wan Muhammad Contoh Ujian Percubaan';
export const LONGEST = {
  route_id: 'BKI-KLG',
  plate: 'WWWWWWWWWW',
  make: 'W'.repeat(40),
  model: 'Grand Tourer Long Wheelbase Limited Spec',
  colour: 'Pearl white with a black roof and stripe',
  note: 'Spare key in the glovebox, please keep it dry. '.repeat(5).slice(0, 200),
};

async function visitorTour(user, world, stop) {
  await user.see('across the sea');
  await stop('welcome');
  await fillSignUp(user, '12345');
  await user.tap('Create account');
  await user.see('Malaysian mobile');
  await stop('sign-up');
  await user.tap('Privacy notice');
  await stop('privacy');
  await user.tap('Back');
  await user.tap(/^Have an account/);
  await enterPassword(user, { email: 'nobody@example.com', password: 'wrong password' });
  await user.see(/e-mail or password/i);
  await stop('sign-in');
  await user.tap('Forgot password?');
  await stop('forgot');
  await user.tap('Send code');
  await user.see('Set a new password');
  await stop('reset');
}

async function booking(user, world, stop) {
  await user.see('No active shipments');
  await stop('home-empty');
  await user.tap('New shipment');
  await user.tap(KLANG_TO_KUCHING);
  await stop('route');
  await user.tap('Continue');
  await stop('vehicle');
  await user.tap('Motorcycle');
  await user.tap(/^Size class/);
  await stop('size-sheet-bikes');
  await user.tap('Close');
  await user.tap('Car');
  await user.type('Registration plate', 'vab 1234');
  await user.type('Make', 'perodua');
  await stop('suggestions');
  await user.tap(/^Perodua Myvi/);
  await user.tap(/^Size class/);
  await stop('size-sheet');
  await user.tap('Close');
  await chooseClass(user, 'Sedan');
  await user.tap('Red');
  await stop('vehicle-advice');
  await user.tap('Switch to Small');
  await user.tap('Review booking');
  await user.seeEnabled('Confirm booking');
  await stop('review');
  await user.tap('Discard draft');
  await stop('discard-sheet');
  await user.tap('Keep draft');
  await user.setAirplaneMode(true);
  await user.seeDisabled('Confirm booking');
  await stop('review-offline');
  await user.setAirplaneMode(false);
  await world.setFare('KLG-KCH', 'small_car', 1500);
  await user.tap('Confirm booking');
  await user.see('The fare has changed');
  await stop('fare-changed-sheet');
  await user.tap(/^Confirm at/);
  await user.see('Timeline');
  await stop('detail-confirmed');
  await user.tap('Cancel booking');
  await stop('cancel-sheet');
  await user.tap('Keep booking');
}

async function tracking(user, world, stop, customer) {
  const [myvi] = await world.bookings();
  await world.move(myvi, ['received_at_port'], 'Checked in at gate 3. Keys received.');
  await world.move(myvi, ['dispatched'], 'Sailed this evening, due in about four days.');
  await user.refresh();
  await user.see('Sailed this evening');
  await user.seeNo('Booking confirmed');
  await user.page().getByTestId('current-status').scrollIntoViewIfNeeded();
  await stop('detail');
  await user.page().getByTestId('timeline-entry').last().scrollIntoViewIfNeeded();
  await stop('timeline');
  const longest = await world.book(customer, LONGEST);
  await world.move(await world.book(customer), ['cancelled']);
  await world.setRouteOpen('KLG-BKI', false);
  await world.unsetFare('KLG-KCH', 'big_car');
  await user.tap('Back');
  await user.tap('New shipment');
  await user.see('Closed to new bookings');
  await user.tap(KLANG_TO_KUCHING);
  await stop('route-closed');
  await user.tap('Continue');
  await user.tap('Saga · WXY1234');
  await stop('vehicle-earlier');
  await user.tap(/^Size class/);
  await stop('size-sheet-no-fare');
  await user.restart();
  await user.tap('New shipment');
  await stop('draft-sheet');
  await user.tap('Close');
  await user.see(longest.booking_code);
  await stop('home');
  await user.tap(card(longest));
  await user.see('Timeline');
  await stop('detail-longest');
  await user.tap('Back');
  await user.tap('History');
  await user.see(longest.booking_code);
  await stop('history');
  await world.spoil({
    call: 'status=past',
    reply: { status: 500, body: '{"error":{"code":"internal"}}' },
  });
  await user.tap('Past');
  await user.see(/Couldn't (load|refresh)/);
  await stop('history-failed');
  await world.mend();
}

async function profile(user, world, stop, customer) {
  await user.tap('Profile');
  await user.see('Notifications are off');
  await stop('profile');
  await mailTour(user, world, stop, customer);
  await user.tap('Request data deletion');
  await stop('deletion');
  await user.tap('Submit request');
  await stop('deletion-sheet');
  await user.tap('Yes, request deletion');
  await user.see('pending');
  await stop('deletion-pending');
  await user.tap('Back');
  await signOut(user);
  await stop('sign-out-sheet');
}

async function customerTour(user, world, stop) {
  user.answerPermission('denied');
  await user.restart();
  const customer = await world.customer({ full_name: 'Devi a/p Contoh' });
  await signIn(user, customer);
  await booking(user, world, stop);
  await tracking(user, world, stop, customer);
  await profile(user, world, stop, customer);
}

async function staffTour(user, world, stop) {
  const owner = await world.customer();
  const longest = await world.book(owner, LONGEST);
  await world.askDeletion(owner);
  await world.askDeletion(await world.customer({ full_name: LONG_NAME }), 'I have sold my car.');
  await signIn(user, await world.staff());
  await deskTour(user, world, stop, longest);
  await user.tap('Deletions');
  await user.see('sold my car');
  await stop('staff-deletions');
  await user.page().getByRole('button', { name: 'Complete deletion', disabled: false }).click();
  await stop('staff-deletion-sheet');
  await user.tap('Not now');
  await user.tap('Profile');
  await stop('staff-profile');
}

/**
 * The tour's parts, which together visit every screen and sheet and call `stop(name)` at each. A
 * part starts at Welcome with a server of its own.
 */
export const TOUR = {
  visitor: visitorTour,
  fare: fareTour,
  trouble: troubleTour,
  account: accountTour,
  customer: customerTour,
  ships: shipChoiceTour,
  following: followingTour,
  staff: staffTour,
};
