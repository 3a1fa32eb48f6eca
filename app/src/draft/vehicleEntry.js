import { answerIn, isStill, subjectOf, usualClassIn } from '@seberang/domain/shape-answer';

// An entry is what has been filled in about one vehicle. `classChosen` is set when the customer
// picked the class themselves, and no name may then change it. It gains a `shapeAnswer` once
// they answer the shape question, or say that the listed vehicle is not theirs.

export const blankEntry = (vehicle_type) => ({
  vehicle_type,
  size_class: null,
  plate: '',
  make: '',
  model: '',
  colour: '',
  note: '',
  classChosen: false,
});

/** The class for a new make or model. One that was filled in goes with the vehicle that it was for. */
function classAfterRenaming(before, after) {
  const kept = isStill(subjectOf(before), after) && before.size_class;
  return kept || usualClassIn(after) || null;
}

/** The entry after an `edit` of some of its fields. A name typed in full sets the class. */
export function editEntry(entry, edit) {
  const next = { ...entry, ...edit };
  const renamed = next.make !== entry.make || next.model !== entry.model;
  if (!renamed || next.classChosen || 'size_class' in edit) return next;
  return { ...next, size_class: classAfterRenaming(entry, next) };
}

/** The edit for a class that the customer picks. */
export const choiceOf = (size_class) => ({ size_class, classChosen: true });

/** The edit for a class that follows from what this vehicle is, and goes with it. */
export const answerOf = (size_class) => ({ size_class, classChosen: false });

/** The edit for the `shape` of the vehicle that `fields` name. With none, the list's is not theirs. */
export function shapeOf(fields, shape = null) {
  const shapeAnswer = { about: subjectOf(fields), shape };
  return { shapeAnswer, ...answerOf(usualClassIn({ ...fields, shapeAnswer }) ?? null) };
}

/** The edit for a listed vehicle that the customer says is theirs. A class they chose may stay. */
export const pickOf = (fields, { make, model, size_class = null }) => ({
  make,
  model,
  shapeAnswer: null,
  ...(answerIn(fields) && answerOf(size_class)),
});

/** The two edits that move what was typed to the type that `vehicle` is of, and leave no copy. */
export function movesOf(fields, { vehicle_type, make, model, size_class = null }) {
  const filled = ['plate', 'colour', 'note'].filter((name) => fields[name]);
  const carried = Object.fromEntries(filled.map((name) => [name, fields[name]]));
  return [
    blankEntry(fields.vehicle_type),
    { ...carried, vehicle_type, make, model, shapeAnswer: null, ...answerOf(size_class) },
  ];
}
