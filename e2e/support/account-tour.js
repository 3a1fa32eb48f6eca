// The tour's stops for an account that ends, and for its password.
import { signIn, toVehicleStep } from './steps.js';

export async function accountTour(user, world, stop) {
  const customer = await world.customer();
  await signIn(user, customer);
  await user.tap('Profile');
  await user.tap('Change password');
  await user.tap('Save password');
  await stop('change-password');
  await user.tap('Back');
  await user.tap('Home');
  await toVehicleStep(user);
  await world.endSessions(customer.email);
  await user.restart();
  await user.see('Your session has ended');
  await stop('sign-in-expired');
  await user.tap('Remove my details from this device');
  await stop('forget-sheet');
  await user.tap('Yes, remove them');
  await user.tap('Back');

  const leaver = await world.customer();
  await signIn(user, leaver);
  await world.completeDeletion((await world.askDeletion(leaver)).deletion_request);
  await user.restart();
  await user.see('Your data has been deleted');
  await stop('welcome-deleted');
  await user.tap('Close');

  const clerk = await world.secondClerk();
  await signIn(user, clerk);
  await world.removeStaff(clerk.email);
  await user.restart();
  await user.see('Your access has been removed');
  await stop('welcome-removed');
  await user.tap('Close');

  await user.tap('Create account');
  await user.type('E-mail', 'devi@gmial.con');
  await user.see('Did you mean');
  await stop('sign-up-spelling');
}
