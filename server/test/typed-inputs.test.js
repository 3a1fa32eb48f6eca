import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import inputs from '../../domain/test/typed-inputs.json' with { type: 'json' };
import { expect, refusedFields } from './support/client.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const user = await world.signUp();
after(world.close);

async function savedPlate(answering) {
  const { booking } = await expect(answering, 201);
  await expect(user.cancel(booking), 200);
  return user.read(booking);
}
const savedProfile = async (answering) => (await expect(answering, 200)).profile;
const patch = (fields) => user.patch('/me', fields);

const FIELDS = {
  plate: [user.confirm, savedPlate],
  phone: [patch, savedProfile],
  full_name: [patch, savedProfile],
};

for (const [field, [send, saved]] of Object.entries(FIELDS)) {
  test(`${field} as people type it is stored tidied, or refused at its field`, async () => {
    assert.ok(inputs[field].length > 0);
    for (const { input, expected, why } of inputs[field]) {
      const answering = send({ [field]: input });
      if (expected === null)
        assert.deepEqual(Object.keys(await refusedFields(answering)), [field], why);
      else assert.equal((await saved(answering))[field], expected, why);
    }
  });
}

test('text that looks like code is kept as text', async () => {
  const text = `'); drop table bookings; -- <b>$1 ? \\ "%_" 車 🚗`;
  const booking = await user.book({ note: text });
  await expect(user.cancel(booking, text), 200);
  const { note, cancelled_reason, events } = await user.read(booking);
  assert.deepEqual([note, cancelled_reason, events[1].note], [text, text, text]);
});

test('a name and a note keep their characters, and the name is still found', async () => {
  const [full_name, note] = [`Ｚａｒｉｔｈ 👩‍🔬 ${'ﷺ'.repeat(69)}`, 'Box of 3 ㎡ ❤️'];
  const writer = await world.signUp({ full_name });
  const { id } = await writer.book({ note });
  const [found] = await world.clerk.list('search=zarith');
  assert.deepEqual([found.id, found.customer.full_name, found.note], [id, full_name, note]);
});
