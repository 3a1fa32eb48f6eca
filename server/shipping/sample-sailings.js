import { daysFromToday, today } from '../../domain/dates.js';
import { ROUTE_IDS } from '../../domain/routes.js';
import { query } from '../db/query.js';
import { bookingsOnSailing, listSailings } from '../sailings/queries.js';
import { addSailing } from './change-sailing.js';

/** Made up for the trial. A `weekday` of 0 is Sunday. */
const SAMPLES = {
  'KLG-BKI': { vessel: 'Sample Ship 1', weekday: 2, days: 10 },
  'BKI-KLG': { vessel: 'Sample Ship 2', weekday: 5, days: 10 },
  'KLG-KCH': { vessel: 'Sample Ship 3', weekday: 4, days: 8 },
  'KCH-KLG': { vessel: 'Sample Ship 4', weekday: 1, days: 8 },
};

/** Far enough for a ship to follow the latest drop-off date. */
const DAYS_AHEAD = 98;

const deleteMissed = query((qb, $) =>
  qb
    .deleteFrom('sailings')
    .where('vessel', '=', $.vessel)
    .where('state', '=', 'planned')
    .where('departs_on', '<', $.today)
    .where(({ not, exists }) => not(exists(bookingsOnSailing(qb)))),
);

/** Carries each route's weekly samples on from the last one, and drops those that never left. */
export const topUpSampleSailings = (db) =>
  db.transaction(async (tx) => {
    for (const route_id of ROUTE_IDS) {
      const { vessel, weekday, days } = SAMPLES[route_id];
      await deleteMissed(tx, { vessel, today: today() });
      const last = (await listSailings(tx)).findLast((sailing) => sailing.vessel === vessel);
      for (let ahead = 1; ahead <= DAYS_AHEAD; ahead++) {
        const departs_on = daysFromToday(ahead);
        if (new Date(departs_on).getUTCDay() !== weekday || departs_on <= last?.departs_on)
          continue;
        await addSailing(tx, {
          route_id,
          vessel,
          departs_on,
          arrives_on: daysFromToday(ahead + days),
        });
      }
    }
  });
