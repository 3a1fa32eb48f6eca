import { daysFromToday } from '../../domain/dates.js';
import { backToHome, card, chooseClass, signIn, toReview } from './steps.js';

async function changing(user, world, stop, booking) {
  await user.tap('Change booking');
  await user.seeDisabled('Save changes');
  await stop('change');
  await chooseClass(user, 'Big Car');
  await user.tap('Save changes');
  await stop('reprice-sheet');
  await user.tap('Go back');
  await world.change(booking, { colour: 'Grey' });
  await user.refresh();
  await user.see('changed meanwhile');
  await stop('change-meanwhile');
  await user.tap('Back');
  await stop('leave-sheet');
  await user.tap('Yes, leave');
  await user.tap(/^Who collects/);
  await user.type("Representative's full name", 'Ali bin Contoh');
  await user.type("Representative's mobile number", '019-876 5432');
  await stop('collector');
  await user.tap('Save changes');
  await user.see('You or Ali bin Contoh');
  await stop('detail-port');
}

/** A customer of an operator who has entered sailings and details. */
export async function followingTour(user, world, stop) {
  await world.setOperator();
  const route_id = 'KCH-KLG';
  const dates = { departs_on: daysFromToday(3), arrives_on: daysFromToday(11) };
  const ship = await world.addSailing({ route_id, vessel: 'MV Contoh Satu', ...dates });
  const customer = await world.customer({ full_name: 'Devi a/p Contoh' });
  const missed = await world.book(customer, { route_id, plate: 'QAB88', model: 'Persona' });
  await world.setDropoff(missed, -1);
  const booking = await world.book(customer, { route_id, plate: 'QAA1234' });
  await signIn(user, customer);
  await user.tap(card(missed));
  await user.see('Timeline');
  await stop('detail-missed');
  await user.tap('Back');
  await user.tap(card(booking));
  await user.see('Expected arrival');
  await stop('detail-expected');
  await user.tap('Show QR code');
  await stop('qr-sheet');
  await user.tap('Close');
  await user.tap(/^Where to drop off/);
  await stop('port-sheet');
  await user.tap('Close');
  await changing(user, world, stop, booking);

  await world.move(booking, ['received_at_port']);
  await world.depart(ship, [booking]);
  await world.changeSailing(ship, { arrives_on: daysFromToday(13), note: 'Held by weather.' });
  await user.tap('Back');
  await user.see('(was ');
  await stop('home-dated');
  await user.tap(card(booking));
  await user.see('Held by weather');
  await stop('detail-delayed');
  await world.arrive(ship);
  await user.refresh();
  await user.see('Ready to collect');
  await stop('detail-ready');
  await world.move(booking, ['collected']);
  await user.refresh();
  await user.see('Collected on');
  await stop('detail-collected');
  await world.undo(booking, 'Keys received.');
  await user.refresh();
  await user.see('Status corrected');
  await stop('detail-corrected');
  await user.tap('Back');
  await toReview(user);
  await stop('review-sailing');
  await user.tap('What to bring');
  await stop('bring-sheet');
  await user.tap('Close');
  await backToHome(user, 3);
  await user.tap('Profile');
  await user.tap('Privacy notice');
  await user.see('This service is run by');
  await stop('privacy-operator');
}
