import { asWritten, tidy } from './text.js';
import { bikesTyped } from './vehicle-list/capacity.js';
import { doubtAbout } from './vehicle-list/doubt.js';
import { beginning, readFields } from './vehicle-list/find.js';
import { listOf } from './vehicle-list/index.js';
import { sharedClass, vehicleNamed, vehicleOf } from './vehicle-list/named.js';
import { begins, keyOf, piecesOf, plain } from './vehicle-list/typed.js';
import { VEHICLE_TYPES } from './vehicles.js';

const MOST_SUGGESTIONS = 4;

const read = (fields) => readFields(listOf(fields.vehicle_type), fields);

/** What the matched name stands for: each `vehicle`, and any `doubt` that the other words raise. */
const readingsOf = (reading) =>
  (reading.match?.found ?? []).map((model) => {
    const vehicle = vehicleNamed(reading, model);
    return { vehicle, doubt: doubtAbout(reading, model, vehicle) };
  });

/** A name that several makes use, or a slip between two names, counts when the class is the same. */
function listedVehicle(reading) {
  const all = readingsOf(reading);
  const named = all.map(({ vehicle }) => vehicle);
  const unsure = all.some(({ doubt }) => doubt) || (named.length > 1 && !sharedClass(named));
  return unsure ? undefined : named[0];
}

/** The listed vehicle of the other type that the fields name, such as a Myvi under Motorcycle. */
export function recogniseOtherType(fields) {
  if (read(fields).match) return undefined;
  const vehicle_type = VEHICLE_TYPES.find((type) => type !== fields.vehicle_type);
  const vehicle = listedVehicle(read({ ...fields, vehicle_type }));
  return vehicle && { ...vehicle, vehicle_type };
}

/**
 * The vehicle that `{vehicle_type, make, model}` name in full, if no other word casts doubt on it.
 * `options` are the versions that the text may mean, and `size_class` is undefined while the choice
 * among them decides it.
 */
export function recogniseVehicle(fields) {
  const reading = read(fields);
  if (reading.match || fields.vehicle_type !== 'motorcycle') return listedVehicle(reading);
  const bikes = bikesTyped(reading);
  if (!bikes.length || !sharedClass(bikes) || recogniseOtherType(fields)) return undefined;
  const vehicle = { make: asWritten(fields.make), model: asWritten(fields.model), ...bikes[0] };
  return { ...vehicle, options: [vehicle], unlisted: true };
}

const LONGEST_MAKE = 3;

/** `{make, model}` for one text that holds a listed make and more, such as "kia carstar". */
export function splitName(typed) {
  const words = asWritten(typed).split(' ');
  const makes = VEHICLE_TYPES.flatMap((type) => listOf(type).makes);
  for (let count = Math.min(words.length, LONGEST_MAKE); count > 0; count -= 1) {
    const [make, model] = [words.slice(0, count), words.slice(count)].map((part) => part.join(' '));
    const key = keyOf(piecesOf(plain(make)));
    const isMake =
      makes.some(({ keys }) => keys.includes(key)) && piecesOf(words[count - 1]).length;
    if (isMake) return model ? { make, model } : undefined;
  }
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
  const all = readingsOf(reading);
  const rivals = [...new Set(all.flatMap(({ doubt }) => doubt?.rivals ?? []))];
  const { match, models } = reading;
  const own = all.flatMap(({ vehicle, doubt }) => (doubt?.ruledOut ? [] : vehicle.options));
  const others = rivals.flatMap((model) => model.versions.map((one) => vehicleOf(model, one)));
  const begun = vehiclesBegun({
    ...reading,
    models: models.filter((model) => !match?.found.includes(model) && !rivals.includes(model)),
  });
  // "Corolla" is a Corolla first, but "Corolla Cr" is on its way to another car.
  const endsText = match?.to === reading.pieces.length;
  return endsText ? [...own, ...others, ...begun] : [...begun, ...others, ...own];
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
