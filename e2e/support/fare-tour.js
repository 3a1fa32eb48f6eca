import { KLANG_TO_KK } from './steps.js';

/** Check a fare, as a visitor. */
export async function fareTour(user, world, stop) {
  await world.addSailing({ route_id: 'KLG-BKI' });
  await user.tap('Check a fare');
  await user.see('Where is it going?');
  await stop('fare-route');
  await user.tap(KLANG_TO_KK);
  await user.type('Model', 'al');
  await stop('fare-suggestions');
  await user.type('Model', 'Corolla');
  await stop('fare-recognised');
  await user.tap('Not this one');
  await stop('fare-not-this');
  await user.type('Make', '');
  await user.type('Model', 'Bukanmodel');
  await user.see('Which shape');
  await stop('fare-shape');
  await user.tap(/^Pickup/);
  await stop('fare-result');
  await user.tap('Motorcycle');
  await user.type('Model', 'Myvi');
  await stop('fare-other-type');
  await user.type('Model', 'Bukanmodel');
  await stop('fare-engine');
}
