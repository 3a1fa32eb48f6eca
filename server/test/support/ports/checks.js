import assert from 'node:assert/strict';
import { catalogueOf, LANGUAGES } from '../../../../domain/language.js';
import { newsOf, wordEntry } from '../../../../domain/timeline.js';

// The promises, stated without the product's own rule or dates.

const MALAYSIAN_DAY = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kuala_Lumpur' });
const dayOf = (time) => MALAYSIAN_DAY.format(new Date(time));
const isMoving = ({ status }) => ['confirmed', 'received_at_port', 'dispatched'].includes(status);
const shipOf = (booking) => booking.sailing ?? booking.expected_sailing;
const arrivalOf = (booking) => shipOf(booking)?.arrives_on ?? null;

/** The id of the ship that `booking` should wait for, if it had the ship `heldId` until now. */
function shipByTheRule(booking, heldId, sailings) {
  const today = dayOf(Date.now());
  const receipt = booking.events.find(({ status }) => status === 'received_at_port');
  if (booking.status !== (receipt ? 'received_at_port' : 'confirmed')) return undefined;
  const comes = receipt ? dayOf(receipt.created_at) : booking.dropoff_date;
  let best;
  for (const ship of sailings) {
    if (ship.route_id !== booking.route_id || ship.state !== 'planned') continue;
    if (comes > ship.cutoff_on) continue;
    const isClosedToIt = ship.full || ship.departs_on < today || (!receipt && comes < today);
    if (isClosedToIt && ship.id !== heldId) continue;
    if (!best || ship.departs_on + ship.id < best.departs_on + best.id) best = ship;
  }
  return best?.id;
}

/**
 * After a race or an undo, it may hold a full or late ship that it did not have `before`. It then
 * need only have no reason to leave its own.
 */
export function checkShip(booking, before, sailings, { mayHaveHadOthers }) {
  const held = (mayHaveHadOthers ? booking : before)?.expected_sailing;
  assert.equal(booking.expected_sailing?.id, shipByTheRule(booking, held?.id, sailings));
}

/** Each date follows from the one before, from `first`, which its customer saw on booking. */
export function checkDates(booking, first) {
  const given = [first];
  for (const update of booking.updates.filter(({ changes }) => changes.arrives_on)) {
    assert.equal(update.changes.arrives_on.from, given.at(-1), 'a date that was never given');
    given.push(update.changes.arrives_on.to);
  }
  if (!isMoving(booking)) return;
  assert.equal(arrivalOf(booking), given.at(-1), 'the date changed with no entry');
  const earlier = given.findLast(
    (date, n) => date && given.slice(n).some((later) => later !== date),
  );
  assert.equal(booking.previous_arrives_on, earlier === given.at(-1) ? null : (earlier ?? null));
}

export const firstDateOf = (booking) =>
  (
    booking.updates.find(({ changes }) => changes.arrives_on)?.changes.arrives_on ?? {
      from: arrivalOf(booking),
    }
  ).from;

/** Checks what was written since `before` by that many `actions`, and gives the causes in it. */
export function checkNews(booking, before, mailed, actions) {
  const news = newsOf(booking, before?.revision ?? 1);
  assert.ok(news.length <= actions - (before ? 0 : 1), 'more notices than actions');
  const byPort = news.filter(([entry]) => entry.by === 'port').map(([entry]) => entry.sequence);
  assert.deepEqual(
    mailed.toSorted((one, other) => one - other),
    byPort,
    'one mail for each notice',
  );

  const told = news
    .flat()
    .filter(({ changes }) => changes?.vessel ?? changes?.departs_on ?? changes?.arrives_on);
  const particulars = (ship) => [ship?.id, ship?.vessel, ship?.departs_on].join();
  if (before && isMoving(booking) && particulars(shipOf(before)) !== particulars(shipOf(booking))) {
    assert.ok(told.length > 0, 'the ship changed with no entry');
  }
  for (const update of told) {
    for (const text of LANGUAGES.map(catalogueOf)) {
      assert.equal(wordEntry(text, update).lines[0], text.timeline.causes[update.cause]);
    }
  }
  return told.map(({ cause }) => cause);
}
