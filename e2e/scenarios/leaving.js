// Signing out, expiry and deletion: what leaves the device, and what the server is told.
import assert from 'node:assert/strict';
import { asCustomer, signIn, signOut, toVehicleStep } from '../support/steps.js';
import { eventually } from '../support/user.js';

const seeNotStored = (user, ...personal) =>
  eventually(async () => {
    const stored = await user.storage();
    assert.deepEqual(
      personal.filter((value) => stored.includes(value)),
      [],
    );
  });
const seeStored = (user, value) =>
  eventually(async () => assert.ok((await user.storage()).includes(value)));

async function startDraft(user) {
  await toVehicleStep(user);
  await user.type('Registration plate', 'DRAF1');
  await seeStored(user, 'DRAF1');
}

async function requestDeletion(user) {
  await user.tap('Submit request');
  await user.tap('Yes, request deletion');
  await user.see('Your request is pending');
}

export default {
  async 'a sign-out made while the server is down reaches it later, even after a restart'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await world.spoil({ call: '/auth/logout|/health', reply: 'refused' });
    await signOut(user);
    await user.seeEnabled('Create account');
    await user.restart();
    await user.see("We can't reach Seberang");
    await world.mend();
    await eventually(async () => assert.equal((await world.calls('/logout')).at(-1).status, 204));
    await seeStored(user, JSON.stringify('"tokens":[]').slice(1, -1));
  },

  async 'after a session has ended, one control clears its e-mail and draft'(scene) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await startDraft(user);
    await world.endSessions(customer.email);
    await user.restart();
    await user.seeValue('E-mail', customer.email);
    await user.tap('Remove my details from this device');
    await user.tap('Yes, remove them');
    await user.seeValue('E-mail', '');
    await user.seeNo('Your session has ended');
    await seeNotStored(user, customer.email, customer.profile.id, 'DRAF1');
  },

  async 'a session that ended before its account was deleted loses its e-mail and draft'(scene) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await startDraft(user);
    const { deletion_request } = await world.askDeletion(customer);
    await world.endSessions(customer.email);
    await user.restart();
    await user.see('Your session has ended');
    await seeStored(user, 'DRAF1');

    await world.completeDeletion(deletion_request);
    await user.restart();
    await user.see('Your data has been deleted');
    await user.seeNo('Your session has ended');
    await seeNotStored(user, customer.email, customer.profile.id, 'DRAF1');
  },

  async "a deleted customer leaves another clerk's device, though their booking is not opened"(
    scene,
  ) {
    const { user, world } = scene;
    const [leaver, stayer] = [await world.customer(), await world.customer()];
    const gone = await world.book(leaver, { plate: 'PERGI1', note: 'Kunci di dalam' });
    const kept = await world.book(stayer, { plate: 'KEKAL1' });
    await signIn(user, await world.staff());
    await user.tap(new RegExp(gone.booking_code));
    await user.see(leaver.email);
    await seeStored(user, 'actor_id');
    await seeNotStored(user, leaver.email);
    await user.tap('Back');

    await world.move(gone, ['cancelled']);
    await world.completeDeletion((await world.askDeletion(leaver)).deletion_request);
    await user.restart();
    await seeNotStored(user, gone.plate, gone.note, leaver.profile.id);
    await seeStored(user, kept.plate);
  },

  async 'a clerk who is removed reads that their access was removed'({ user, world }) {
    const clerk = await world.staff();
    await signIn(user, clerk);
    await world.removeStaff(clerk.email);
    await user.restart();
    await user.see('Your access has been removed');
    await user.seeNo('Your data has been deleted');
  },

  async 'a deletion request is sent and withdrawn, though the replies are lost'(scene) {
    const { user, world } = scene;
    await asCustomer(scene, {});
    await world.spoil({ call: '/deletion-requests', reply: 'lost' });
    await user.tap('Profile');
    await user.tap('Request data deletion');
    await requestDeletion(user);
    await user.see('You have an active shipment');
    assert.equal((await world.deletionRequests()).length, 1);
    await user.tap('Withdraw request');
    await user.see('Deletion request withdrawn');
    await user.seeEnabled('Submit request');
    assert.deepEqual(await world.deletionRequests(), []);
  },

  async 'deletion waits for a shipment, and then leaves nothing on either device'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await asCustomer(scene, {});
    const personal = [customer.full_name, customer.email, customer.profile.id, booking.plate];
    await world.askDeletion(customer);
    await startDraft(user);

    await user.switchTo('port desk');
    await signIn(user, await world.staff());
    await seeStored(user, booking.plate);
    await user.tap('Deletions');
    await user.seeDisabled('Complete deletion');
    await world.move(booking, ['cancelled']);
    await user.refresh();
    await world.spoil({ call: '/complete', reply: 'lost' });
    await user.tap('Complete deletion');
    await user.tap('Yes, delete');
    await user.see(`Data of ${customer.full_name} deleted`);
    await user.see('No pending requests');
    await seeNotStored(user, ...personal);

    await user.switchTo('own');
    await user.see('Your data has been deleted');
    await seeNotStored(user, ...personal, 'DRAF1');
    await user.tap('Close');
    await user.seeNo('Your data has been deleted');
  },

  async 'a clerk is told when the customer has withdrawn the request first'({ user, world }) {
    const customer = await world.customer();
    const { deletion_request } = await world.askDeletion(customer);
    await signIn(user, await world.staff());
    await user.tap('Deletions');
    await user.tap('Complete deletion');
    await world.withdrawDeletion(customer, deletion_request);
    await user.tap('Yes, delete');
    await user.see(`Not deleted: ${customer.full_name} has withdrawn the request`);
    await user.see('No pending requests');
  },

  async "a staff device stores no customer's name, and drops a booking that has gone"(scene) {
    const { user, world } = scene;
    const customer = await world.customer({ phone: '019-876 5432' });
    const booking = await world.book(customer);
    await world.move(booking, ['cancelled'], 'Pintu 3');
    await signIn(user, await world.staff());
    await user.tap(new RegExp(booking.booking_code));
    await user.see(customer.full_name);
    await seeStored(user, 'actor_id');
    await seeNotStored(user, customer.full_name, customer.profile.phone);

    await world.completeDeletion((await world.askDeletion(customer)).deletion_request);
    await user.refresh();
    await user.see('That booking was not found');
    await user.seeNo(customer.full_name);
    await seeNotStored(user, booking.plate);
  },
};
