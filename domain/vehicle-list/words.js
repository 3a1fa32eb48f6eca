const wordsIn = (line) => line.trim().split(/\s+/);

const HATCHBACKS = ['hatchback', 'long_hatchback'];
const TALL = ['suv', 'mpv', 'pickup', 'van'];
const LONG = ['saloon', 'wagon', 'long_hatchback', 'coupe'];

/**
 * Words that say what body a car has. One `picks` these among the versions of a model, and
 * `allows` others besides: a GLC Coupe is still an SUV, but a Swift Sedan is not the listed Swift.
 */
const BODY_WORDS = [
  { words: 'hatchback hatch hb', picks: HATCHBACKS, allows: ['wagon', 'coupe', 'short_coupe'] },
  { words: 'aeroback liftback sportback', picks: HATCHBACKS, allows: [...LONG, 'suv'] },
  { words: 'sedan saloon', picks: ['saloon'], allows: LONG },
  { words: 'wagon estate touring sw', picks: ['wagon'], allows: [...LONG, ...TALL] },
  { words: 'suv crossover cross aircross crossback', picks: ['suv'], allows: TALL },
  { words: 'mpv minivan verso', picks: ['mpv'], allows: TALL },
  { words: 'van pickup pikap truck lori', picks: ['van', 'pickup'], allows: TALL },
];

/** Each body word, as `{word, picks, allows}`. */
export const BODIES = BODY_WORDS.flatMap(({ words, picks, allows }) =>
  wordsIn(words).map((word) => ({ word, picks, allows: [...picks, ...allows] })),
);

/** Words of trim, engine and gearbox that any model may carry. */
const TRIMS = new Set(
  wordsIn(`
  advance advanced auto automatic base black coupe convertible deluxe diesel dynamic edition electric
  elegance excellence exclusive executive facelift fastback flagship full high hybrid limited line
  luxury manual petrol performance premium roadster spec special sport sportivo sports standard turbo
  vtec vvti white ecoboost hatchback hatch sedan saloon wagon estate touring aeroback liftback`),
);

/** A whole word that is no trim, and so may be part of a name that is not listed. */
export const isStrange = ({ key }) => /^\D{4,}$/.test(key) && !TRIMS.has(key);
