import { bikesTyped } from './capacity.js';
import { otherNames } from './find.js';
import { differsByLetter, hasDigit, isSlipFor, keyOf, spansFrom } from './typed.js';
import { BODIES, isStrange } from './words.js';

const SHORTEST_WORD = 3;

/** The pieces that are neither the make nor the matched name. */
const restOf = ({ pieces, from, match }) => [
  ...pieces.slice(from, match.from),
  ...pieces.slice(match.to),
];

/** What a model's names add to the matched one: Corolla Cross adds "cross". */
const additionsTo = (stem, model) =>
  model.keys.filter((key) => key.startsWith(stem)).map((key) => key.slice(stem.length));

/** Whether the rest of the text holds the addition anywhere, misspells it, or ends on its start. */
function pointsAt(addition, rest) {
  const isWord = addition.length >= SHORTEST_WORD && !hasDigit(addition);
  return rest.some((piece, at) =>
    spansFrom(rest, at).some(({ key, to }) => {
      if (key === addition) return isWord || (!piece.joined && !rest[to]?.joined);
      if (!isWord) return false;
      const begun = to === rest.length && (at === 0 || key.length > 1) && addition.startsWith(key);
      return begun || (key.length >= SHORTEST_WORD && differsByLetter(addition, key));
    }),
  );
}

/** Whether a word of the text gives a body that none of the vehicles has. */
function namesOtherBody(rest, vehicles) {
  const words = rest.flatMap((_, at) => [rest[at].key, keyOf(rest.slice(at, at + 2))]);
  return BODIES.some(
    ({ word, allows }) =>
      !vehicles.some(({ body }) => allows.includes(body)) &&
      words.some((typed) => typed === word || isSlipFor(word, typed)),
  );
}

/** A letter dropped, doubled or swapped can make one listed name of another: Staria and Satria. */
const isRetyped = (listed, key) =>
  isSlipFor(listed, key) &&
  (listed.length !== key.length || [...listed].sort().join() === [...key].sort().join());

/** The `unlike` models that the text points at, by a longer name, a second name or a slip. */
function rivalsAmong(unlike, reading, model) {
  const { pieces, from, match, makes } = reading;
  const rest = restOf(reading);
  const alsoNamed = otherNames(reading, model.make.models).flatMap(({ found }) => found);
  // "G-CClass" holds a C-Class.
  const around = match.from > from && keyOf(pieces.slice(from, match.to));
  const mistypes = (key) =>
    (around && isSlipFor(key, around)) || (!makes && isRetyped(key, match.key));
  return unlike.filter(
    (other) =>
      alsoNamed.includes(other) ||
      other.keys.some(mistypes) ||
      additionsTo(match.key, other).some((addition) => pointsAt(addition, rest)),
  );
}

/** Where a make builds Big Cars on a name, an unknown word after it may name one more of them. */
function familyAmong(unlike, reading, model) {
  const nextWord = restOf(reading).find(({ key }) => key.length > SHORTEST_WORD);
  if (!nextWord || !isStrange(nextWord)) return [];
  return unlike.filter(
    (other) =>
      other.make === model.make &&
      other.versions.some(({ version }) => version.size_class === 'big_car') &&
      additionsTo(reading.match.key, other).some((addition) => /^\D{3}/.test(addition)),
  );
}

/**
 * Why the text could make the matched `vehicle` one of another class, or undefined. `rivals` are
 * the listed models that it may be instead. It is `ruledOut` by the name of another body.
 */
export function doubtAbout(reading, model, vehicle) {
  const rest = restOf(reading);
  const meant = vehicle.size_class ? [vehicle] : vehicle.options;
  const differs = ({ size_class }) => size_class !== vehicle.size_class;
  const isBike = meant[0].body === 'motorcycle';
  const capacities = isBike && vehicle.size_class ? bikesTyped(reading) : [];
  if (capacities.length) return capacities.some(differs) ? { rivals: [] } : undefined;

  const unlike = reading.models.filter(
    (other) => other !== model && other.versions.some(({ version }) => differs(version)),
  );
  const pointedAt = rivalsAmong(unlike, reading, model);
  const ruledOut = !isBike && namesOtherBody(rest, meant);
  const rivals = pointedAt.length || ruledOut ? pointedAt : familyAmong(unlike, reading, model);
  const meansOtherVersion =
    vehicle.size_class &&
    model.versions.some(
      ({ version, label }) => label && differs(version) && pointsAt(label.toLowerCase(), rest),
    );
  return rivals.length || ruledOut || meansOtherVersion ? { rivals, ruledOut } : undefined;
}
