import { LOWEST_REVISION } from './revisions';

const UNKNOWN_REVISION = 0;

const hasEnded = ([, mark]) => mark === 'collected' || mark === 'cancelled';

/** A status is kept, since updates that 0.1.0 could not see may have raised its true revision. */
const markOf = (saved) =>
  typeof saved === 'number'
    ? { revision: saved }
    : { revision: LOWEST_REVISION[saved], status: saved };

/** In `seen`, 0.2.0 saved a revision. 0.1.0 saved a status, and kept it after the booking's end. */
export function noticesToFormat2({ seen, ended = [], started = false, ...rest }) {
  const marks = Object.entries(seen);
  const active = marks.filter((mark) => !hasEnded(mark));
  const endedIds = [...marks.filter(hasEnded).map(([id]) => id), ...ended];
  return {
    ...rest,
    started: started || marks.length > 0,
    seen: Object.fromEntries(active.map(([id, mark]) => [id, markOf(mark)])),
    ended: Object.fromEntries(endedIds.map((id) => [id, UNKNOWN_REVISION])),
  };
}
