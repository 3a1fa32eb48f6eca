import { daysFromToday } from '../../domain/dates.js';
import { openSailing, scan, tickRow } from './desk.js';
import { failRefreshes } from './sailings.js';

async function form(user, stop, sailing) {
  await user.tap('Add sailing');
  await user.seeEnabled('Save sailing');
  await stop('sailing-form');
  await user.tap('Back');
  await openSailing(user, sailing);
  await user.tap('Change sailing');
  await user.pickDate(daysFromToday(5), 'Departure date');
  await user.see('customers will be told');
  await stop('sailing-edit');
  await user.pickDate('31/2', 'Departure date');
  await user.tap('Save sailing');
  await user.see('That is not a date');
  await stop('sailing-edit-no-date');
  await user.tap('Back');
  await stop('sailing-leave-sheet');
  await user.tap('Yes, leave');
  await user.tap('Remove');
  await user.see('customers will be told');
  await stop('sailing-remove-sheet');
  await user.tap('Go back');
}

async function moves(user, world, stop, sailing, cars) {
  await user.tap(tickRow(cars[1]));
  await stop('sailing');
  await scan(user, 'RR00000000');
  await user.see('no booking has this ID');
  await stop('sailing-scan-refused');
  await user.tap('Got it');
  await failRefreshes(world);
  await user.tap(/^Depart with/);
  await world.changeSailing(sailing, { full: true });
  await user.tap('Yes, depart');
  await user.see('It is now full');
  await world.mend();
  await user.refresh();
  await user.seeNo("Couldn't refresh");
  await stop('sailing-changed');
  await user.tap("I've checked, carry on");
  await user.tap(/^Depart with/);
  await stop('sailing-depart-sheet');
  await world.move(cars[2], ['dispatched']);
  await user.tap('Yes, depart');
  await user.see('did not move');
  await stop('sailing-add');
  await user.tap('Got it');
  await user.tap(/^Aboard/);
  await user.seeEnabled(/^Arrive with/);
  await stop('sailing-at-sea');
  await user.tap(/^Arrive with/);
  await stop('sailing-arrive-sheet');
  await user.tap('Go back');
  await user.tap('Back');
}

/** The sailings, for a clerk at Port Klang who has these `cars` in the yard. */
export async function sailingsTour(user, world, stop, cars) {
  const sailing = await world.addSailing({ vessel: 'MV Contoh Satu' });
  await world.addSailing({
    route_id: 'KLG-BKI',
    vessel: 'MV Contoh Tiga',
    departs_on: daysFromToday(-1),
  });
  await user.tap('Sailings');
  await user.see('Late leaving');
  await stop('sailings');
  await form(user, stop, sailing);
  await moves(user, world, stop, sailing, cars);
}
