import { listOf } from '../../domain/vehicle-list/index.js';
import { VEHICLE_TYPES } from '../../domain/vehicles.js';
import { SAMPLE_OPERATOR } from '../../server/operator/samples.js';
import { LONG_NAME, LONGEST } from './tour.js';

/** What stays as it was typed, by the people of the tour or by its operator. */
const TYPED = [
  LONG_NAME,
  ...Object.values(LONGEST).map((typed) => typed.trim()),
  SAMPLE_OPERATOR.name,
  ...Object.values(SAMPLE_OPERATOR.ports).flatMap(Object.values),
  'Checked in at gate 3.',
  'Keys received.',
  'Sailed this evening, due in about four days.',
  'Held by weather.',
  'I have sold my car.',
  'Sample Ship',
  'Yard Customer',
  'Trial Staff',
  'Bukanmodel',
  'Ali bin',
  /Contoh( Satu| Dua| Tiga)?/g,
  /\S+@\S+/g,
  'The e-mail or password is not right', // The server worded this before the switch.
];

const SHARED = `
  Seberang English Bahasa Melayu Klang Kota Kinabalu Kuching Devi Jelani anak Siti Pelanggan al
  Model Status Sedan bank geran data digit tab hash spam folder hatchback station wagon van cc Versys
  Jan Feb Apr Jun Jul Sep Nov`;

const wordsIn = (line) => (line.match(/\b[A-Z]?[a-z]+\b/g) ?? []).map((word) => word.toLowerCase());
const vehicles = VEHICLE_TYPES.flatMap((type) => listOf(type).models);
const VEHICLE_NAMES = vehicles.flatMap(({ make, name }) => [make.name, name]);
const SAME_IN_BOTH = new Set(wordsIn(`${SHARED} ${VEHICLE_NAMES.join(' ')}`));

const untyped = (line) => TYPED.reduce((rest, typed) => rest.replaceAll(typed, ' '), line);
const ownWords = (line) =>
  wordsIn(untyped(line)).filter((word) => word.length > 1 && !SAME_IN_BOTH.has(word));

/** The lines with a word that the page kept when it was switched from English. */
export function englishLeft(english, switched) {
  const before = new Set(english.flatMap(ownWords));
  return switched.flatMap((line) => {
    const kept = ownWords(line).filter((word) => before.has(word));
    return kept.length ? `"${kept.join(' ')}" is English in: ${line}` : [];
  });
}
