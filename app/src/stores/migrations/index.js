import { cacheToFormat2 } from './cache';
import { draftsToFormat2 } from './drafts';
import { noticesToFormat2 } from './notices';

/**
 * For each saved thing whose shape has changed, the steps that bring it up to date, by the format
 * that they make. The rest stay at format 1, which a browser tab left open on an older release can
 * still read. A step uses none of the app's own code, since that goes on changing.
 */
const STEPS = {
  cache: { 2: cacheToFormat2 },
  drafts: { 2: draftsToFormat2 },
  notices: { 2: noticesToFormat2 },
};

const stepsOf = (name) => Object.entries(STEPS[name] ?? {});

/** The format in which this release saves `name`. */
export const formatOf = (name) => Math.max(1, ...stepsOf(name).map(([format]) => format));

/** What was saved as `name` in the format `from`, in today's shape. */
export const migrate = (name, saved, from) =>
  stepsOf(name).reduce((value, [format, step]) => (format > from ? step(value) : value), saved);
