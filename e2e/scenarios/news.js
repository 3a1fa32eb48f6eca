import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { mailedCode, seeNotifications, withNotifications } from '../support/news.js';
import { asCustomer, card, seeStatus, signIn, signOut } from '../support/steps.js';
import { eventually } from '../support/user.js';

export default {
  async "a correction, a note and a delay are each announced once, and one's own change never"(
    scene,
  ) {
    const { user, world } = scene;
    const { booking, customer } = await withNotifications(scene);
    await world.change(booking, { colour: 'Red' }, customer);
    await world.change(booking, { plate: 'WXY1243' });
    await user.refresh();
    await seeNotifications(user, booking, ['Booking changed']);
    assert.match((await user.notifications())[0].body, /WXY1234 → WXY1243$/);

    await user.close();
    const sailing = await world.addSailing();
    await world.move(booking, ['received_at_port']);
    await world.addNote(booking, 'Spare key <b>kept</b>');
    await world.depart(sailing, [booking]);
    await user.open();
    const whileClosed = ['Ship assigned', 'Received at Port', 'Note from the port', 'Dispatched'];
    await seeNotifications(user, booking, whileClosed);
    assert.equal((await user.notifications())[2].body, 'Spare key <b>kept</b>');

    await world.changeSailing(sailing, { arrives_on: daysFromToday(40), note: 'Monsoon' });
    await user.tap(card(booking));
    await seeNotifications(user, booking, [...whileClosed, 'Arrival delayed']);
    assert.match((await user.notifications())[4].body, /^.+\nArrival: .+ → .+\nMonsoon$/);
  },

  async 'a booking made elsewhere and moved at once is news, but not what came before a sign-in'(
    scene,
  ) {
    const { user, world } = scene;
    const { booking, customer } = await withNotifications(scene);
    await signOut(user);
    await user.seeEnabled('Create account');
    await eventually(async () => assert.ok(!(await user.storage()).includes(booking.id)));
    await world.move(booking, ['received_at_port']);
    await signIn(user, customer);
    await user.tap(card(booking));
    await seeStatus(user, 'Received at Port');

    await user.close();
    const other = await world.book(customer, { plate: 'QAB2' });
    await world.move(other, ['received_at_port']);
    await user.open();
    await seeNotifications(user, other, ['Received at Port']);
  },

  async 'e-mail updates are offered on a booking, take the mailed code, and go off on Profile'(
    scene,
  ) {
    const { user, world } = scene;
    const { booking, customer } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.tap(/^Get updates by e-mail/);
    await user.doubleTap('Send code');
    const code = await mailedCode(world, customer);
    await user.seeEnabled('Turn on e-mail updates');
    assert.equal((await world.calls('mail-code')).length, 1);

    await user.restart();
    await user.tap(card(booking));
    await user.tap(/^Get updates by e-mail/);
    await user.tap('I have a code');
    await user.type('Code from the e-mail', code === '00000000' ? '11111111' : '00000000');
    await user.tap('Turn on e-mail updates');
    await user.see('That code is wrong');
    await user.type('Code from the e-mail', ` ${code.slice(0, 4)} ${code.slice(4)} `);
    await world.spoil({ call: '^PATCH /me', reply: 'lost', times: 1 });
    await user.tap('Turn on e-mail updates');
    await user.see('E-mail updates are on');
    await user.seeNo('Get updates by e-mail');
    await eventually(async () =>
      assert.match((await world.mails()).at(-1).subject, new RegExp(booking.booking_code)),
    );

    await user.tap('Back');
    await user.tap('Profile');
    await user.tap(/^E-mail updates, On/);
    await world.spoil({ call: '^PATCH /me', reply: 'refused', times: 1 });
    await user.tap('Yes, turn them off');
    await user.see('Not saved. Please try again.');
    await user.tap('Yes, turn them off');
    await user.seeEnabled(/^E-mail updates, Off/);
    assert.equal((await world.profile(customer)).mail_updates, false);
  },
};
