import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { atOnce, expect, outcome, tally } from './support/client.js';
import { bookingDetails, signIn, signUp } from './support/people.js';
import { spawnServe } from './support/processes.js';
import { racing } from './support/race.js';
import { stockedDatabase } from './support/world.js';

for (const processes of [1, 2]) {
  describe(`${processes} server process(es) on one database`, () => {
    let servers, user, clerk;
    const url = (n) => servers[n % processes].url;

    before(async () => {
      const { env, staff } = await stockedDatabase();
      servers = await atOnce(processes, () => spawnServe(env));
      [user, clerk] = [await signUp(url(0)), await signIn(url(1), staff)];
    });
    after(() => Promise.all(servers.map((server) => server.stop())));

    const race = racing(url);

    test('50 confirms with one request id make one booking, and all are told of it', async () => {
      for (const plateOf of [() => 'ONE 1', (n) => `EDIT ${n}`]) {
        const details = bookingDetails();
        const answers = await atOnce(50, (n) =>
          user.at(url(n)).confirm({ ...details, plate: plateOf(n) }),
        );
        assert.deepEqual(tally(answers), { 201: 1, '409 duplicate_request': 49 });
        assert.equal(new Set(answers.map(({ body }) => body.booking.id)).size, 1);
      }
      assert.equal((await user.list()).length, 2);
    });

    test('50 confirms with one plate make one booking', async () => {
      const answers = await atOnce(50, (n) => user.at(url(n)).confirm({ plate: 'SAME 1' }));
      assert.deepEqual(tally(answers), { 201: 1, '409 duplicate_plate': 49 });
      assert.equal((await user.list('q=SAME1')).length, 1);
    });

    test('a cancel racing a staff update has one winner, and the loser is shown it', async () => {
      for (let n = 0; n < 20; n++) {
        const booking = await user.book();
        const answers = await race(
          n,
          (at) => user.at(at).cancel(booking),
          (at) => clerk.at(at).move(booking, 'received_at_port'),
        );
        const { status, events } = await user.read(booking);
        const lost = '409 invalid_transition';
        assert.deepEqual(
          answers.map(outcome),
          status === 'cancelled' ? ['200', lost] : [lost, '201'],
        );
        assert.deepEqual(
          events.map((event) => event.status),
          ['confirmed', status],
        );
        for (const { body } of answers) assert.equal(body.booking.status, status);
      }
    });

    test('the same update from several desks writes one event', async () => {
      const booking = await user.book();
      const answers = await atOnce(10, (n) => clerk.at(url(n)).move(booking, 'received_at_port'));
      assert.deepEqual(tally(answers), { 201: 1, '409 invalid_transition': 9 });
      assert.equal((await user.read(booking)).events.length, 2);
    });

    test('a deletion racing a new booking has one winner, and a lost one deletes nothing', async () => {
      for (let n = 0; n < 12; n++) {
        const leaver = await signUp(url(n));
        const plate = `LEAVE${n}X`;
        await leaver.cancel(await leaver.book({ plate }));
        const request = await leaver.askForDeletion();
        const answers = await race(
          n,
          (at) => clerk.at(at).complete(request),
          (at) => leaver.at(at).confirm({ plate }),
        );
        const kept = (await clerk.list(`q=${plate}`)).length;
        assert.deepEqual(
          [...answers.map(outcome), kept],
          kept ? ['409 active_shipment', '201', 2] : ['200', '401 unauthenticated', 0],
        );
      }
    });

    test('deletion requests sent together make one', async () => {
      const answers = await atOnce(10, (n) => user.at(url(n)).post('/deletion-requests'));
      assert.deepEqual(tally(answers), { 201: 1, 200: 9 });
    });

    test('a session ends everywhere at once', async () => {
      const leaver = await signUp(url(0));
      await leaver.at(url(1)).list();
      await expect(leaver.post('/auth/logout'), 204);
      await expect(leaver.at(url(1)).get('/bookings'), '401 unauthenticated');
    });
  });
}
