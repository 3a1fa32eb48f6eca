import assert from 'node:assert/strict';
import { asCustomer, card, seeStatus } from '../support/steps.js';
import { eventually } from '../support/user.js';

export default {
  async 'a sheet offers no way out while it saves, and its toast goes with its screen'(scene) {
    const { user, world } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.tap('Cancel booking');
    await world.spoil({ call: '^POST .*/cancel', delay: 2000 });
    await user.tap('Yes, cancel it');
    await user.seeDisabled('Keep booking');
    const offered = (await user.controls()).map(({ label }) => label);
    assert.ok(!offered.includes('Close'));
    await user.dismissSheet();
    await user.seeDisabled('Keep booking');

    await user.seeParts('toast', [/cancelled/]);
    await seeStatus(user, 'Cancelled');
    await user.tap('Back');
    await user.see('No active shipments');
    assert.deepEqual(await user.parts('toast'), []);
  },

  async 'a sheet closes when a notification opens another booking'(scene) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await user.tap('Profile');
    await user.tap('Enable notifications');
    await user.tap('Home');
    const first = await world.book(customer);
    const second = await world.book(customer, { plate: 'QAB2' });
    await user.refresh();
    await user.seeEnabled(card(second));
    await world.move(second, ['received_at_port']);
    await user.refresh();
    await eventually(async () => assert.equal((await user.notifications()).length, 1));

    await user.tap(card(first));
    await user.tap('Cancel booking');
    await user.seeEnabled('Keep booking');
    await user.tapNotification();
    await seeStatus(user, 'Received at Port');
    await user.seeNo('Keep booking');
    await user.tap('Back');
    await user.seeEnabled('Cancel booking');
  },
};
