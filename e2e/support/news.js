import assert from 'node:assert/strict';
import { asCustomer } from './steps.js';
import { eventually } from './user.js';

/** Signs in as a customer who has a booking and allows notifications, and ends on Home. */
export async function withNotifications(scene) {
  const { user } = scene;
  const signedIn = await asCustomer(scene, {});
  await user.tap('Profile');
  await user.tap('Enable notifications');
  await user.seeNo('Notifications are off');
  await user.tap('Home');
  return signedIn;
}

/** These, about this booking, are all that have been raised since the app started. */
export const seeNotifications = (user, booking, titles) =>
  eventually(async () =>
    assert.deepEqual(
      (await user.notifications()).map(({ title }) => title),
      titles.map((title) => `${booking.booking_code}: ${title}`),
    ),
  );

export const mailedCode = (world, { email }) =>
  eventually(
    async () => /\d{8}/.exec((await world.mails()).findLast(({ to }) => to === email).text)[0],
  );

/** The tour's stops for e-mail updates. Starts and ends on Profile. */
export async function mailTour(user, world, stop, customer) {
  await user.tap(/^E-mail updates/);
  await stop('mail-sheet');
  await user.tap('Send code');
  await user.tap('Turn on e-mail updates');
  await stop('mail-code-sheet');
  await user.type('Code from the e-mail', await mailedCode(world, customer));
  await user.tap('Turn on e-mail updates');
  await user.tap(/^E-mail updates, On/);
  await stop('mail-off-sheet');
  await user.tap('Keep them on');
}
