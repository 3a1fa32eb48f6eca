import { classOfBody, classOfCapacity } from '../vehicles.js';
import { COMMON_CARS } from './common-cars.js';
import { MOTORCYCLES } from './motorcycles.js';
import { OTHER_CARS } from './other-cars.js';

const LISTS = { car: { ...COMMON_CARS, ...OTHER_CARS }, motorcycle: MOTORCYCLES };

const BODY_LABELS = {
  hatchback: 'Hatchback',
  long_hatchback: 'Hatchback',
  short_coupe: 'Coupe',
  coupe: 'Coupe',
  saloon: 'Sedan',
  wagon: 'Wagon',
};

const keyOf = (name) => name.toLowerCase().replace(/[^a-z\d#]/g, '');

export const bikeOf = (capacity) => ({
  body: 'motorcycle',
  capacity,
  size_class: classOfCapacity(capacity),
});

function readVersion(written, _, all) {
  const [kind, label] = written.replace('*', '').split('=');
  const version = Number(kind)
    ? bikeOf(Number(kind))
    : { body: kind, size_class: classOfBody(kind) };
  const usual = all.length === 1 || written.startsWith('*');
  return { version, usual, label: usual ? '' : (label ?? BODY_LABELS[kind] ?? kind) };
}

function readModel(written, make, rank) {
  const [named, versions] = written.trim().split(': ');
  const all = named.split('/');
  const names = all.map((name) => name.replace('~', ''));
  const keys = all.map(keyOf);
  return {
    make,
    rank,
    name: names[0],
    names,
    keys,
    badges: keys.filter((key) => key.includes('#')),
    weakKeys: all.filter((name) => name.startsWith('~')).map(keyOf),
    versions: versions.split(' ').map(readVersion),
  };
}

function readMake([written, models], makePlace) {
  const names = written.split('/');
  const make = { name: names[0], keys: names.map(keyOf) };
  // Sales fall off about as 1/place, both among makes and within one.
  make.models = models
    .split(',')
    .map((model, place) => readModel(model, make, (makePlace + 1) * (place + 1)));
  return make;
}

function readList(list) {
  const makes = Object.entries(list).map(readMake);
  const models = makes.flatMap((make) => make.models).sort((a, b) => a.rank - b.rank);
  return { makes, models };
}

const read = {};

/** A type's makes and models, most common first. docs/vehicles.md explains the lists' notation. */
export const listOf = (vehicleType) => (read[vehicleType] ??= readList(LISTS[vehicleType]));
