import * as folders from './catalogue/index.js';
import { isTestRun, refuseUnknownKeys } from './catalogue/strict.js';

/** Each file of a language's folder is the key of its name. Only `common` has its words at the top. */
const catalogues = Object.fromEntries(
  Object.entries(folders).map(([language, { common, ...keys }]) => [
    language,
    { ...common, ...keys },
  ]),
);

if (isTestRun) refuseUnknownKeys(catalogues, 'catalogue');

export const LANGUAGES = Object.keys(catalogues);
export const DEFAULT_LANGUAGE = 'en';

/** Everything that Seberang says in one language. */
export const catalogueOf = (language) => catalogues[language];

/** Each language's name for itself. */
export const LANGUAGE_NAMES = Object.fromEntries(
  LANGUAGES.map((language) => [language, catalogues[language].language.name]),
);

/** The first of these tags, such as "ms-MY", whose language has a catalogue. */
export const pickLanguage = (tags) =>
  tags
    .map((tag) => tag.toLowerCase().split('-')[0])
    .find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;

/** Puts a `{ code, values }` into the words of the catalogue `text`. */
export function wordMessage(text, { code, values }) {
  const entry = text.messages[code] ?? code;
  return typeof entry === 'function' ? entry(values) : entry;
}
