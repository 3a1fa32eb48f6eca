import { accept, refuse } from './rule.js';
import { tidy } from './text.js';

const PLATE_LENGTH = { least: 2, most: 10 };

/** Upper case with separators removed. Search text is tidied the same way. */
export const tidyPlate = (typed) =>
  tidy(typed)
    .replace(/[\s./\u2212\p{Pd}]/gu, '')
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());

export function checkPlate(typed) {
  const plate = tidyPlate(typed);
  const { least, most } = PLATE_LENGTH;
  if (!plate) return refuse('plateMissing');
  if (/[^A-Z0-9]/.test(plate)) return refuse('plateCharacters');
  if (plate.length > most) return refuse('plateTooLong', { least, most });
  if (plate.length < least) return refuse('plateLength', { least, most });
  return accept(plate);
}
