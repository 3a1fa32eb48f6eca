import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kyselyOf } from '../db/bare.js';
import { expect } from './support/client.js';
import { PASSWORD } from './support/people.js';
import { eventually } from './support/time.js';
import { worldFor } from './support/world.js';

test('logs hold errors and staff actions, and nothing personal or secret', async (t) => {
  const lines = [];
  const logStream = { write: (line) => lines.push(JSON.parse(line)) };
  const onRcptTo = ({ address }, session, done) => done(new Error(`No mailbox for ${address}`));
  const { clerk, db, signUp, staff } = await worldFor(t, { logStream, smtp: { onRcptTo } });

  const user = await signUp({ full_name: 'Private Person' });
  const booking = await user.book({ plate: 'LOG 4321', note: 'A private note' });
  await clerk.advance(booking, 'cancelled', 'A private note');
  await user.post('/auth/login', `{"password":"${PASSWORD}"`);
  await user.get('/missing/LOG4321');
  await user.post('/auth/forgot', { email: user.profile.email });
  await eventually(() => lines.some(({ msg }) => msg === 'reset mail failed'));
  const request = await user.askForDeletion();
  await clerk.complete(request);

  await kyselyOf(db).schema.alterTable('bookings').renameTo('moved').execute();
  const { error } = await expect(clerk.get('/bookings?q=LOG4321'), '500 internal');
  assert.doesNotMatch(error.message, /bookings/);

  const actions = lines.filter(({ staff_id }) => staff_id === clerk.profile.id);
  assert.deepEqual(
    actions.map((line) => [line.action, line.booking_id ?? line.deletion_request_id]),
    [
      ['sign_in', undefined],
      ['change_status', booking.id],
      ['complete_deletion', request.id],
    ],
  );
  assert.equal(actions.at(-1).user_id, user.profile.id);
  const { call, err, reqId } = lines.find(({ status }) => status === 500);
  assert.equal(call, 'GET /bookings');
  assert.ok(reqId && err.code && err.stack.length > 0);

  const { email, full_name, phone } = user.profile;
  const secrets = [
    PASSWORD,
    staff.password,
    user.token,
    clerk.token,
    email,
    staff.email,
    full_name,
  ];
  secrets.push(phone.slice(2), booking.plate, booking.booking_code, booking.note);
  assert.deepEqual(
    secrets.filter((secret) => JSON.stringify(lines).includes(secret)),
    [],
  );
});
