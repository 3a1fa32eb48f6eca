import { tidy } from './text.js';
import { beginning, readFields } from './vehicle-list/find.js';
import { bikeOf, listOf } from './vehicle-list/index.js';
import { begins, capacityIn, hasDigit, keyOf } from './vehicle-list/typed.js';
import { VEHICLE_TYPES } from './vehicles.js';

const MOST_SUGGESTIONS = 4;
const LONGEST_BADGE = 20;

const HATCHBACK_WORDS = ['hatchback', 'hatch', 'hb', 'aeroback', 'liftback', 'sportback'];
const BODY_WORDS = {
  hatchback: HATCHBACK_WORDS,
  long_hatchback: HATCHBACK_WORDS,
  saloon: ['sedan', 'saloon'],
  wagon: ['wagon', 'estate', 'touring', 'sw'],
};

const read = (fields) => readFields(listOf(fields.vehicle_type), fields);

/** The listed name, or the badge that was typed in its place: 320i, RX350. */
function nameAsTyped({ text, pieces, match }, model) {
  const { from, to, key } = match;
  let last = to - 1;
  if (!hasDigit(key) && /^\d{2,4}$/.test(pieces[to]?.key)) last += 1;
  while (pieces[last + 1]?.start === pieces[last].end) last += 1;
  const tail = text.slice(pieces[to - 1].end, pieces[last].end);
  const isBadge = tail ? key !== model.keys[0] : hasDigit(key) && !model.keys[0].includes(key);
  const head = isBadge ? text.slice(pieces[from].start, pieces[to - 1].end) : '';
  const typed = (head.toUpperCase() || model.name) + tail;
  return hasDigit(typed) && typed.length <= LONGEST_BADGE ? typed : model.name;
}

const isSmall = ({ size_class }) => size_class === 'small_bike';

/** Harley-Davidson's 114 is cubic inches, so a small figure counts only if the make has one. */
function bikeIn(pieces, models) {
  const bikes = pieces.map(capacityIn).filter(Boolean).map(bikeOf);
  const hasSmall = models.some(({ versions }) => versions.some(({ version }) => isSmall(version)));
  return bikes.find((bike) => hasSmall || !isSmall(bike));
}

/** The one version of a model that the text asks for, by its body or its capacity. */
function versionTyped({ pieces, match }, model) {
  const words = pieces.map(({ key }) => key);
  const said =
    model.versions.find(({ label }) => words.includes(label.toLowerCase())) ??
    model.versions.find(({ version }) => BODY_WORDS[version.body]?.some((w) => words.includes(w)));
  if (said || !model.versions[0].version.capacity || hasDigit(match.key)) return said;
  // Only a figure right after the name makes a big bike small, so "Tracer GT 50th" stays big.
  const [{ usual, version }] = model.versions;
  const figures = [pieces[match.to], ...(usual && !isSmall(version) ? [] : pieces)];
  const bike = bikeIn(figures, model.make.models);
  return bike && { version: bike, label: String(bike.capacity) };
}

const vehicleOf = (model, { version, label }, name = model.name) => ({
  make: model.make.name,
  model: name.includes(label) ? name : `${name} ${label}`,
  ...version,
});

const sharedClass = ([first, ...others]) =>
  others.every(({ size_class }) => size_class === first.size_class) ? first.size_class : undefined;

function vehicleNamed(reading, model) {
  const name = nameAsTyped(reading, model);
  const typed = versionTyped(reading, model);
  const options = (typed ? [typed] : model.versions).map((one) => vehicleOf(model, one, name));
  const meant = typed ?? model.versions.find(({ usual }) => usual);
  const vehicle = meant ? vehicleOf(model, meant, name) : { make: model.make.name, model: name };
  return { ...vehicle, size_class: vehicle.size_class ?? sharedClass(options), options };
}

const vehiclesNamed = (reading) =>
  reading.match?.found.map((model) => vehicleNamed(reading, model)) ?? [];

/** A name that several makes use, or a slip between two names, counts when the class is the same. */
function listedVehicle(reading) {
  const named = vehiclesNamed(reading);
  return named.length > 1 && !sharedClass(named) ? undefined : named[0];
}

/** The listed vehicle of the other type that the fields name, such as a Myvi under Motorcycle. */
export function recogniseOtherType(fields) {
  if (read(fields).match) return undefined;
  const vehicle_type = VEHICLE_TYPES.find((type) => type !== fields.vehicle_type);
  const vehicle = listedVehicle(read({ ...fields, vehicle_type }));
  return vehicle && { ...vehicle, vehicle_type };
}

/**
 * The vehicle that `{vehicle_type, make, model}` name in full, if any. `options` are the versions
 * that the text may mean, and `size_class` is undefined while the choice among them decides it.
 */
export function recogniseVehicle(fields) {
  const reading = read(fields);
  if (reading.match || fields.vehicle_type !== 'motorcycle') return listedVehicle(reading);
  const bike = bikeIn(reading.pieces, reading.models);
  if (!bike || recogniseOtherType(fields)) return undefined;
  const vehicle = { make: tidy(fields.make), model: tidy(fields.model), ...bike };
  return { ...vehicle, options: [vehicle], unlisted: true };
}

/** Models whose name, or failing that whose make, the text begins. Rarer versions come last. */
function vehiclesBegun({ pieces, from, makes, models }) {
  const whole = keyOf(pieces);
  const begunByRest = beginning(keyOf(pieces.slice(from)));
  // Jaecoo and Range Rover are typed as makes, and begin their models' names.
  const ofBrand = makes ? models.filter(({ keys }) => begins(keys[0], whole)) : [];
  const begun = ofBrand.length
    ? ofBrand
    : models.filter((model) => begunByRest(model) || (!makes && begunByRest(model.make)));
  const first = begun.slice(0, MOST_SUGGESTIONS);
  const isRare = (model, { usual }) => !usual && model.versions[0].usual;
  const versions = (rare) =>
    first.flatMap((model) =>
      model.versions
        .filter((one) => isRare(model, one) === rare)
        .map((one) => vehicleOf(model, one)),
    );
  return [...versions(false), ...versions(true)];
}

function vehiclesMatching(reading) {
  if (!reading.pieces.length) return [];
  const named = vehiclesNamed(reading).flatMap(({ options }) => options);
  const { match, models } = reading;
  const begun = vehiclesBegun({
    ...reading,
    models: models.filter((model) => !match?.found.includes(model)),
  });
  // "Corolla" is a Corolla first, but "Corolla Cr" is on its way to another car.
  return match?.to === reading.pieces.length ? [...named, ...begun] : [...begun, ...named];
}

/**
 * Vehicles to fill in for `{vehicle_type, make, model}`, best first. While the make is being typed
 * the model may be left over from another vehicle, so the make decides alone if the two fit none.
 */
export function suggestVehicles(fields, typingIn) {
  if (!/[\p{L}\d]/u.test(tidy(fields[typingIn]))) return [];
  const together = vehiclesMatching(read(fields));
  const alone = !together.length && typingIn === 'make';
  const vehicles = alone ? vehiclesMatching(read({ ...fields, model: '' })) : together;
  return vehicles.slice(0, MOST_SUGGESTIONS);
}
