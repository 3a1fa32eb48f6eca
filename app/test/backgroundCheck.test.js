import { BackgroundTaskResult } from 'expo-background-task/build/BackgroundTask.types';
import { signOut } from '../../e2e/support/steps.js';
import { seeNotifications, withNotifications } from '../../e2e/support/news.js';
import { eventually } from '../../e2e/support/user.js';
import { phoneTests } from './support/onPhone';

const { Success, Failed } = BackgroundTaskResult;
const tasks = (user) => [...user.device().tasks];

phoneTests({
  async 'the task alone announces new entries once, and the opened app does not repeat them'(
    scene,
  ) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    await user.tap('Profile');
    await user.tap('Bahasa Melayu');
    const [task] = tasks(user);
    await user.startHeadless();
    expect(await user.device().runTask(task)).toBe(Success);
    expect(user.notifications()).toEqual([]);

    await world.move(booking, ['received_at_port'], 'Pintu 3');
    await world.spoil({ call: `^GET /bookings/${booking.id}`, reply: 'lost', times: 1 });
    expect(await user.device().runTask(task)).toBe(Failed);
    await Promise.all([user.device().runTask(task), user.device().runTask(task)]);
    expect(user.notifications()).toEqual([
      { title: `${booking.booking_code}: Diterima di Pelabuhan`, body: 'Pintu 3' },
    ]);

    await user.close();
    await world.addNote(booking, 'Kunci diterima');
    await user.open();
    await seeNotifications(user, booking, ['Nota daripada pihak pelabuhan']);
  },

  async 'a booking whose end the task announced is kept for offline use too'(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    await eventually(() => expect(user.storage()).toContain(booking.booking_code));
    await user.startHeadless();
    await world.move(booking, ['cancelled'], 'Ship withdrawn');
    await user.device().runTask(tasks(user)[0]);
    await seeNotifications(user, booking, ['Cancelled']);
    await user.restart();
    await eventually(() => expect(user.storage()).toContain('Ship withdrawn'));
    expect(user.notifications()).toEqual([]);
  },

  async 'after sign-out the task is withdrawn, and a late run calls and raises nothing'(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    const [task] = tasks(user);
    expect(task).toBeDefined();
    await signOut(user);
    await eventually(() => expect(tasks(user)).toEqual([]));
    await user.startHeadless();
    await world.move(booking, ['received_at_port']);
    await world.spoil({ call: '/bookings', reply: 'refused' });
    expect(await user.device().runTask(task)).toBe(Success);
    expect(user.notifications()).toEqual([]);
    expect(user.storage()).not.toContain(booking.id);
  },

  async "a task that finds the account deleted removes the customer's news and data"(scene) {
    const { user, world } = scene;
    const { booking, customer } = await withNotifications(scene);
    const [task] = tasks(user);
    await user.startHeadless();
    await world.move(booking, ['cancelled']);
    await user.device().runTask(task);
    await seeNotifications(user, booking, ['Cancelled']);

    await world.completeDeletion((await world.askDeletion(customer)).deletion_request);
    await user.device().runTask(task);
    expect([user.notifications(), tasks(user)]).toEqual([[], []]);
    expect(user.storage()).not.toMatch(new RegExp(`${booking.id}|${customer.email}`));
  },
});
