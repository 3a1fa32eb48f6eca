import { bikesTyped, isOtherUnit, saysCc } from './capacity.js';
import { otherNames } from './find.js';
import { hasDigit } from './typed.js';
import { BODIES } from './words.js';

const LONGEST_BADGE = 20;

/** The listed name, or the badge that was typed in its place: 320i, RX350. */
function badgeOrName({ text, pieces }, { from, to, key }, model) {
  let last = to - 1;
  const hasFigure = /^\d{2,4}$/.test(pieces[to]?.key) && !isOtherUnit(pieces[to + 1]);
  if (hasFigure && !hasDigit(key)) last += 1;
  while (pieces[last + 1]?.start === pieces[last].end) last += 1;
  const tail = text.slice(pieces[to - 1].end, pieces[last].end);
  const isBadge = tail ? key !== model.keys[0] : hasDigit(key) && !model.keys[0].includes(key);
  const head = isBadge ? text.slice(pieces[from].start, pieces[to - 1].end) : '';
  const typed = (head.toUpperCase() || model.name) + tail;
  return hasDigit(typed) && typed.length <= LONGEST_BADGE ? typed : model.name;
}

/** A model that is named twice keeps both names: F30 320i, C-Class C200. */
function nameAsTyped(reading, model) {
  const second = otherNames(reading, [model]).find(({ key }) => hasDigit(key));
  const matches = second ? [reading.match, second] : [reading.match];
  const names = new Set(matches.map((match) => badgeOrName(reading, match, model)));
  const both = [...names].join(' ');
  return both.length <= LONGEST_BADGE ? both : [...names][0];
}

/** A typed capacity beats a listed one. Beside a name with a figure of its own, it must say cc. */
function capacityTyped(reading) {
  if (hasDigit(reading.match.key) && !saysCc(reading.pieces)) return undefined;
  const [bike] = bikesTyped(reading);
  return bike && { version: bike, label: String(bike.capacity) };
}

/** The one version of a model that the text asks for, by its body or its capacity. */
function versionTyped(reading, model) {
  const words = reading.pieces.map(({ key }) => key);
  const labelled = model.versions.find(({ label }) => words.includes(label.toLowerCase()));
  if (labelled) return labelled;
  if (model.versions[0].version.capacity) return capacityTyped(reading);
  const bodies = BODIES.filter(({ word }) => words.includes(word)).flatMap(({ picks }) => picks);
  return model.versions.find(({ version }) => bodies.includes(version.body));
}

export const vehicleOf = (model, { version, label }, name = model.name) => ({
  make: model.make.name,
  model: name.includes(label) ? name : `${name} ${label}`,
  ...version,
});

export const sharedClass = ([first, ...others]) =>
  others.every(({ size_class }) => size_class === first.size_class) ? first.size_class : undefined;

/** The matched `model` under the name that was typed, with the `options` that this leaves. */
export function vehicleNamed(reading, model) {
  const name = nameAsTyped(reading, model);
  const typed = versionTyped(reading, model);
  const options = (typed ? [typed] : model.versions).map((one) => vehicleOf(model, one, name));
  const meant = typed ?? model.versions.find(({ usual }) => usual);
  const vehicle = meant ? vehicleOf(model, meant, name) : { make: model.make.name, model: name };
  return { ...vehicle, size_class: vehicle.size_class ?? sharedClass(options), options };
}
