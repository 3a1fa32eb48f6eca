import { card, seeOnly, seeStatus, signIn, signOut } from '../support/steps.js';

async function atDesk({ user, world }, ...bookingFields) {
  const customer = await world.customer({ full_name: 'Jelani anak Contoh', phone: '013-812 3456' });
  const bookings = [];
  for (const fields of bookingFields) bookings.push(await world.book(customer, fields));
  await signIn(user, await world.staff());
  return bookings;
}

async function save(user, state) {
  await user.tap(state);
  await user.tap('Save update');
  await user.tap('Yes, save');
}

export default {
  async 'the queue is filtered by state and route, and searched by booking ID'(scene) {
    const { user, world } = scene;
    const [kuching, sabah] = await atDesk(scene, {}, { route_id: 'KLG-BKI', plate: 'SAB1' });
    await world.move(sabah, ['received_at_port']);
    await user.tap('State: All states');
    await user.tap('Received at Port');
    await seeOnly(user, sabah, kuching);
    await user.tap('Route: All routes');
    await user.tap('Port Klang → Port Kuching');
    await user.see('No bookings found');
    await user.tap('State: Received at Port');
    await user.tap('All states');
    await seeOnly(user, kuching, sabah);
    await user.tap(/^Route: /);
    await user.tap('All routes');
    await user.type(
      'Search by booking ID or plate',
      sabah.booking_code.toLowerCase().replace(/^rr/, 'rr '),
    );
    await seeOnly(user, sabah, kuching);
  },

  async 'a booking is moved to its end, one allowed state at a time'(scene) {
    const { user } = scene;
    const [booking] = await atDesk(scene, {});
    await user.tap(card(booking));
    await user.see(/Jelani anak Contoh\n013-812 3456/);
    await user.see('The customer sees this note');
    await user.tap('Save update');
    await user.see('Choose the next state');
    await save(user, 'Received at Port');
    for (const state of ['Dispatched', 'Arrived', 'Collected']) {
      await user.seeOptions([state]);
      await save(user, state);
    }
    await user.see('takes no more updates');
    await user.tap('Back');
    await user.seeEnabled(card(booking, 'Collected'));
    await signOut(user);
    await user.seeEnabled('Create account');
  },

  async 'an update that another got ahead of is not saved, and keeps its note'(scene) {
    const { user, world } = scene;
    const [booking] = await atDesk(scene, {});
    await user.tap(card(booking));
    await user.see('Timeline');
    await user.type('Note (optional)', 'Papers missing');
    await user.tap('Cancelled');
    await user.tap('Save update');
    await world.move(booking, ['received_at_port']);
    await user.tap('Yes, save');
    await user.see('Not saved: this booking is now Received at Port');
    await user.seeValue('Note (optional)', 'Papers missing');
  },

  async 'saving again after a lost reply adds one event'(scene) {
    const { user, world } = scene;
    const [booking] = await atDesk(scene, {});
    await user.tap(card(booking));
    await world.spoil({ call: '/events', times: 1, reply: 'lost' });
    await save(user, 'Received at Port');
    await user.see("We couldn't reach Seberang");
    await user.tap('Yes, save');
    await user.see('Saved as Received at Port');
    await seeStatus(user, 'Received at Port');
    await user.seeParts('timeline-entry', [/^Received at Port/, /^Confirmed/]);
  },
};
