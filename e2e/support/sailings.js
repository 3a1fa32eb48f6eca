// Words and steps that the tests of the Sailings screens share.
import { openSailing } from './desk.js';
import { signIn } from './steps.js';

export const REASON = 'Reason or note (optional)';
export const RIGHT_SHIP = 'I have checked that this is the right ship';

export const statusesOf = (world, cars) =>
  Promise.all(cars.map(async (car) => (await world.read(car)).status));

/** Stops the screen's own refreshes, so that the next save is what learns of a colleague's change. */
export const failRefreshes = (world) =>
  world.spoil({
    call: '^GET /sailings',
    reply: { status: 500, body: '{"error":{"code":"internal"}}' },
  });

/** Signs in as a clerk, at `port` if one is named, and opens a sailing. */
export async function atShip({ user, world }, sailing, port) {
  await signIn(user, await world.staff());
  if (port) await user.tap(port);
  await openSailing(user, sailing);
}
