import { daysFromToday } from '../../../domain/dates.js';
import { expect } from './client.js';

/** `count` characters of four bytes each, which differ from one `turn` to the next. */
export const widest = (count, turn = 0) => String.fromCodePoint(0x20000 + turn).repeat(count);

const staffFields = (turn) => ({
  dropoff_date: daysFromToday(2 + (turn % 2)),
  size_class: turn % 2 ? 'sedan' : 'big_car',
  plate: `HEAVY${10_000 + turn}`,
  make: widest(40, turn),
  model: widest(40, turn),
  colour: widest(40, turn),
});
const customerFields = (turn) => ({
  ...staffFields(turn),
  note: widest(200, turn),
  collector_name: widest(80, turn),
  collector_phone: `012-345 ${6000 + turn}`,
});

/** Repeats `write(booking)` until it is refused with `code`. Resolves to the booking by then. */
export async function untilRefused(booking, code, write) {
  for (let turn = 0; turn < 100; turn++) {
    const answer = await write(booking);
    if (answer.status >= 300) return expect(answer, `409 ${code}`).then(() => booking);
    booking = answer.body.booking;
  }
  throw new Error(`Nothing was refused with ${code}`);
}

/** A booking that its customer and a clerk have both made as heavy as the caps allow. */
export async function heaviestBooking(customer, clerk) {
  let booking = await customer.book();
  for (const [writer, fieldsAt] of [
    [customer, customerFields],
    [clerk, staffFields],
  ]) {
    booking = await untilRefused(booking, 'too_many_changes', (now) =>
      writer.change(now, fieldsAt(now.revision)),
    );
  }
  return untilRefused(booking, 'too_many_notes', (now) => clerk.addNote(now, widest(200)));
}
