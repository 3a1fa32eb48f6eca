import { keyOf, piecesOf, plain, withoutYears } from './vehicle-list/typed.js';
import { recogniseVehicle } from './vehicle-search.js';
import { CLASSES_BY_TYPE, classOfBody } from './vehicles.js';

// A `shapeAnswer` is `{about, shape}`: what the customer said in place of the list, and of which
// vehicle. Its shape is null from "Not this one" until they answer. It counts only while the make
// and model name that vehicle, so it outlives a year being typed, and never passes to another.

const BODIES = ['hatchback', 'long_hatchback', 'saloon', 'suv', 'mpv', 'pickup'];

/** Each type's shapes, with their classes. A motorcycle's are its two ranges of capacity. */
export const SHAPES = {
  car: Object.fromEntries(BODIES.map((body) => [body, classOfBody(body)])),
  motorcycle: Object.fromEntries(CLASSES_BY_TYPE.motorcycle.map((size) => [size, size])),
};

const UNFINISHED_YEAR = /\s(19?|20?|(19|20)\d)$/;
const nameKey = (typed) => keyOf(withoutYears(piecesOf(plain(typed).replace(UNFINISHED_YEAR, ''))));

/** What `{vehicle_type, make, model}` are about, whatever year or litres are typed with them. */
export function subjectOf(fields) {
  const named = recogniseVehicle(fields);
  const { make, model } = named ?? fields;
  return [fields.vehicle_type, named?.size_class, nameKey(model), nameKey(make)].join('|');
}

/** The make comes last in a subject, so that it may be filled in after the answer. */
export const isStill = (subject, fields) => subjectOf(fields).startsWith(subject);

export const answerIn = (fields) =>
  fields.shapeAnswer && isStill(fields.shapeAnswer.about, fields) ? fields.shapeAnswer : undefined;

/** The vehicle that `fields` name, unless the customer has said that it is not theirs. */
export const ownVehicle = (fields) => (answerIn(fields) ? undefined : recogniseVehicle(fields));

/** The class that follows from the customer's answer, or else from the name. */
export function usualClassIn(fields) {
  const answer = answerIn(fields);
  return answer ? SHAPES[fields.vehicle_type][answer.shape] : recogniseVehicle(fields)?.size_class;
}
