import { daysFromToday, today } from '../../domain/dates.js';
import { ROUTE_IDS } from '../../domain/routes.js';
import { lockTimetables } from '../sailings/locks.js';
import { listSailings } from '../sailings/queries.js';
import { hasVehicles } from './change-sailing.js';
import { addition, saveEdits } from './sailing-edits.js';

/** Made up for the trial. A `weekday` of 0 is Sunday. */
const SAMPLES = {
  'KLG-BKI': { vessel: 'Sample Ship 1', weekday: 2, days: 10 },
  'BKI-KLG': { vessel: 'Sample Ship 2', weekday: 5, days: 10 },
  'KLG-KCH': { vessel: 'Sample Ship 3', weekday: 4, days: 8, fullInWeek: 2 },
  'KCH-KLG': { vessel: 'Sample Ship 4', weekday: 1, days: 8 },
};

/** Far enough for a ship to follow the latest drop-off date. */
const DAYS_AHEAD = 98;
const CUTOFF_DAYS_BEFORE = 2;

function* additionsAfter(last, route_id) {
  const { vessel, weekday, days, fullInWeek } = SAMPLES[route_id];
  for (let ahead = 1; ahead <= DAYS_AHEAD; ahead++) {
    const departs_on = daysFromToday(ahead);
    if (new Date(departs_on).getUTCDay() !== weekday || departs_on <= last?.departs_on) continue;
    const { after } = addition({
      route_id,
      vessel,
      departs_on,
      arrives_on: daysFromToday(ahead + days),
      cutoff_on: daysFromToday(ahead - CUTOFF_DAYS_BEFORE),
    });
    yield { after: { ...after, full: Math.ceil(ahead / 7) === fullInWeek } };
  }
}

/** Carries each route's weekly samples on from the last one, and drops those that never left. */
export const topUpSampleSailings = (db) =>
  db.transaction(async (tx) => {
    await lockTimetables(tx, ROUTE_IDS);
    const sailings = await listSailings(tx);
    const edits = [];
    for (const route_id of ROUTE_IDS) {
      const samples = sailings.filter(({ vessel }) => vessel === SAMPLES[route_id].vessel);
      for (const before of samples) {
        const isMissed = before.state === 'planned' && before.departs_on < today();
        if (isMissed && !(await hasVehicles(tx, before))) edits.push({ before });
      }
      edits.push(...additionsAfter(samples.at(-1), route_id));
    }
    await saveEdits(tx, edits, { actor_id: null });
  });
