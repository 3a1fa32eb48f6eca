import { NOTE, openSailing, SEARCH, tickRow } from './desk.js';
import { card } from './steps.js';

async function queue(user, world, stop, longest) {
  await user.see(longest.booking_code);
  await stop('queue-no-port');
  const cars = await world.fillYard(12);
  await user.tap('Port Klang');
  await user.seeEnabled('In yard: 12');
  await stop('queue');
  await user.tap(/^State/);
  await stop('filter-sheet');
  await user.tap('Confirmed');
  await user.tap(card(longest));
  await user.type(NOTE, 'Checked in at gate 3.');
  await stop('staff-update-longest');
  await user.tap('Save update');
  await stop('staff-sheet');
  await user.tap('Yes, save');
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
  await user.tap('Yes, save');
}

async function sailings(user, world, stop, cars) {
  const sailing = await world.addSailing({ vessel: 'MV Contoh Satu' });
  await user.tap('Sailings');
  await user.see(sailing.vessel);
  await stop('sailings');
  await user.tap('Add sailing');
  await stop('sailing-form');
  await user.tap('Back');
  await openSailing(user, sailing);
  await user.tap('Edit sailing');
  await user.seeValue('Vessel', sailing.vessel);
  await stop('sailing-edit');
  await user.type('Vessel', 'MV Contoh Tiga');
  await user.tap('Back');
  await stop('sailing-leave-sheet');
  await user.tap('Yes, leave');
  await user.tap('Remove');
  await stop('sailing-remove-sheet');
  await user.tap('Go back');
  await user.tap(tickRow(cars[1]));
  await stop('sailing');
  await user.tap(/^Depart with/);
  await stop('sailing-depart-sheet');
  await world.move(cars[2], ['dispatched']);
  await user.tap('Yes, depart');
  await user.seeEnabled(/^Arrive with/);
  await stop('sailing-at-sea');
  await user.tap(/^Arrive with/);
  await stop('sailing-arrive-sheet');
  await user.tap('Go back');
  await user.tap('Back');
}

/** The queue, one booking and the sailings, for a clerk who has just signed in. */
export async function deskTour(user, world, stop, longest) {
  await world.addSailing({ route_id: 'KCH-KLG', vessel: 'MV Contoh Dua' });
  const cars = await queue(user, world, stop, longest);
  await counter(user, world, stop);
  await sailings(user, world, stop, cars);
}
