import { daysFromToday } from '../../domain/dates.js';
import { addShips, arriving, closePorts } from './ship-choice.js';
import { card, fillVehicle, KLANG_TO_KUCHING, signIn } from './steps.js';

/** The ships and closed days on the Route step, Review and Change booking. */
export async function shipChoiceTour(user, world, stop) {
  const ships = await addShips(world, 5, 12, 19, 26, 33);
  await closePorts(world, { KLG: [9, 16, 17] });
  const customer = await world.customer();
  await world.changeSailing(ships[1], { full: true });
  const stopAt = async (name, part) => {
    await part.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await stop(name);
  };
  const shown = (words) => user.page().getByText(words).filter({ visible: true }).last();

  await user.restart();
  await signIn(user, customer);
  await user.tap('New shipment');
  await stop('route-unchosen');
  await user.tap(KLANG_TO_KUCHING);
  await user.seeChosen(arriving(13));
  await stop('route-ships');
  await user.pickDate(daysFromToday(40));
  await stopAt('route-no-ship', shown('No ship takes'));
  await user.pickDate(daysFromToday(9));
  await user.leave('Preferred drop-off date');
  await stopAt('route-shut', shown('is shut'));
  await user.tap('Continue');
  await fillVehicle(user, { plate: 'SAB 88' });
  await user.tap('Review booking');
  await user.see('is shut');
  await stop('review-shut');
  await world.changeSailing(ships[2], { full: true });
  await user.tap('Confirm booking');
  await user.see('Timeline');
  await stop('detail-shut');
  await user.tap('Choose a new date');
  await user.seeChosen(/Current ship$/);
  await stop('change-shut');
  await user.tap(arriving(13));
  await stopAt('change-ships', shown('Current ship'));
  await user.tap('Save changes');
  await user.see('saved');

  const booking = (await world.bookings()).find(({ plate }) => plate === 'SAB88');
  await world.setDropoff(booking, -3);
  await world.changeSailing(ships[0], { departs_on: daysFromToday(-1) });
  await user.restart();
  await user.see('Drop-off missed');
  await user.tap(card(booking));
  await user.tap('Choose a new date');
  await stopAt('change-late-ship', shown('Late leaving'));
}
