import { tidy } from '@seberang/domain/text';
import { CARS } from '../config/cars';

const MOST_SUGGESTIONS = 4;
const MAKE_NICKNAMES = { Volkswagen: ['vw'], 'Mercedes-Benz': ['merc'], 'Great Wall': ['gwm'] };

/** Runs of letters and runs of digits: "HR-V 1.5" is hr, v, 1, 5. */
const piecesOf = (typed) =>
  tidy(typed)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/\p{L}+|\d+/gu) ?? [];
const keyOf = (typed) => piecesOf(typed).join('');

const INDEX = CARS.map((car) => {
  const makes = [car.make, ...car.make.split('-'), ...(MAKE_NICKNAMES[car.make] ?? [])].map(keyOf);
  const model = keyOf(car.model);
  const names = [model, ...makes.map((make) => make + model)];
  // People also start from a model's second word: "altis", "livina", "j7".
  const laterWords = car.model.split(' ').slice(1).map(keyOf);
  const starts = laterWords.flatMap((word) => [word, makes[0] + word]);
  return { car, makes, names, starts: [...names, ...starts] };
});

/** The entry whose name the text begins with, whatever trim follows. The longest name wins. */
function entryNamedIn(typed) {
  let found;
  let key = '';
  for (const piece of piecesOf(typed).slice(0, 8)) {
    key += piece;
    found = INDEX.find(({ names }) => names.includes(key)) ?? found;
  }
  return found;
}

function carsMatching(typed) {
  const key = keyOf(typed);
  if (!key) return [];
  const named = entryNamedIn(typed);
  const begun = INDEX.filter(({ starts }) => starts.some((start) => start.startsWith(key)));
  return (begun.length || !named ? begun : [named]).map(({ car }) => car);
}

/**
 * Cars that fit the Make and Model fields, most common first. When the two together fit none, the
 * field being typed in decides alone, since the other may be left over from another car.
 */
export function suggestCars(fields, typingIn) {
  if (!keyOf(fields[typingIn])) return [];
  const together = carsMatching(`${fields.make} ${fields.model}`);
  return (together.length ? together : carsMatching(fields[typingIn])).slice(0, MOST_SUGGESTIONS);
}

/** The listed car that these fields name, if any. */
export function recogniseCar({ make, model }) {
  const together = entryNamedIn(`${make} ${model}`);
  if (together) return together.car;
  const byModel = entryNamedIn(model);
  return byModel?.makes.some((known) => known.startsWith(keyOf(make))) ? byModel.car : undefined;
}
