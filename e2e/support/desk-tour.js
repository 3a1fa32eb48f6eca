import { NOTE, scan, SEARCH } from './desk.js';
import { sailingsTour } from './sailings-tour.js';
import { card } from './steps.js';

async function queue(user, world, stop, longest) {
  await user.see(longest.booking_code);
  await stop('queue-no-port');
  const cars = await world.fillYard(12);
  await user.tap('Port Klang');
  await user.seeEnabled('In yard: 12');
  await stop('queue');
  await user.tap(/^Status/);
  await stop('filter-sheet');
  await user.tap('Confirmed');
  await user.tap(card(longest));
  await user.type(NOTE, 'Checked in at gate 3.');
  await stop('staff-update-longest');
  await user.tap(/^(Back|Close)$/);
  await stop('staff-leave-sheet');
  await user.tap('Keep the note');
  await user.tap('Received at Port');
  await user.tap('Save update');
  await stop('staff-sheet');
  await user.tap('Yes, save');
  await user.see('saved as');

  await scan(user, longest.booking_code);
  await user.see('This one is waiting for its ship');
  await stop('staff-other-port');
  await user.tap(/^Withdraw note/);
  await stop('staff-withdraw-sheet');
  await user.tap('Go back');
  await user.tap('Dispatched');
  await user.tap('Save update');
  await stop('staff-dispatch-sheet');
  await scan(user, 'RR00000000');
  await user.see('No booking has the ID');
  await stop('staff-unknown-id');
  await user.tap(/^(Back|Close)$/);
  return cars;
}

async function counter(user, world, stop) {
  const customer = await world.customer({ full_name: 'Jelani anak Contoh' });
  const alza = await world.book(customer, { route_id: 'KCH-KLG', make: 'Perodua', model: 'Alza' });
  await user.type(SEARCH, alza.booking_code);
  await user.enter(SEARCH);
  await user.see('Timeline');
  await stop('staff-update');
  await user.tap('Correct to Big Car');
  await user.see('New fare');
  await stop('staff-class-sheet');
  await user.tap('Go back');
  await user.tap('Change booking');
  await user.seeDisabled('Save changes');
  await stop('staff-change');
  await user.tap('Back');

  await world.move(alza, ['received_at_port', 'dispatched']);
  await user.restart();
  await user.tap(card(alza, 'Dispatched'));
  await user.tap('Move to another sailing');
  await stop('staff-move-sheet');
  await user.tap('Go back');
  await world.move(alza, ['arrived']);
  await world.change(
    alza,
    { collector_name: 'Siti Contoh', collector_phone: '0198765432' },
    customer,
  );
  await user.refresh();
  await user.tap('Collected');
  await stop('staff-overtaken');
  await user.tap('Save update');
  await stop('staff-handover-sheet');
  await user.tap('Yes, the owner took it');
}

/** The queue, one booking and the sailings, for a clerk who has just signed in. */
export async function deskTour(user, world, stop, longest) {
  await world.addSailing({ route_id: 'KCH-KLG', vessel: 'MV Contoh Dua' });
  const cars = await queue(user, world, stop, longest);
  await counter(user, world, stop);
  await sailingsTour(user, world, stop, cars);
}
