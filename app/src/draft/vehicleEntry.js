import { tidy } from '@seberang/domain/text';
import { recogniseVehicle } from '@seberang/domain/vehicle-search';

// An entry is what has been filled in about one vehicle. `classChosen` is set when the customer
// picked the class themselves, and no name may then change it.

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

const plain = (typed) => tidy(typed).toLowerCase();

/** The class for a new make or model. One that was filled in goes with the vehicle that it was for. */
function classAfterRenaming(before, after) {
  const [was, now] = [before, after].map(recogniseVehicle);
  const sameVehicle =
    was || now
      ? ['make', 'model', 'size_class'].every((part) => was?.[part] === now?.[part])
      : plain(after.model) === plain(before.model) &&
        plain(after.make).startsWith(plain(before.make));
  return (sameVehicle && before.size_class) || now?.size_class || null;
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
