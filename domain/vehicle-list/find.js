import { begins, isSlipFor, keyOf, piecesOf, plain, spansFrom, withoutYears } from './typed.js';

const isExactly = (listed, key) => listed === key;
const fitsBadge = (listed, key) => listed.length === key.length && begins(listed, key);

/** A trim that stands for a model until another is named: a Cooper, or a Cooper Countryman. */
const isWeak = ({ found, key }) => found[0].weakKeys.includes(key);

/** The first span that any of these makes or models answers to, with all that do. */
function firstMatch(spans, entries, fits) {
  for (const span of spans) {
    const found = entries.filter(({ keys }) => keys.some((listed) => fits(listed, span.key)));
    if (found.length) return { ...span, found };
  }
}

/** Where the model begins: after the make, however often it is written. */
function afterMake(pieces, makes, from) {
  const again = firstMatch(spansFrom(pieces, from), makes, isExactly);
  return again ? afterMake(pieces, makes, again.to) : from;
}

function modelAmong(spans, models) {
  for (const span of spans) {
    const match = firstMatch([span], models, isExactly) ?? firstMatch([span], models, fitsBadge);
    if (match) return match;
  }
}

/** Under a known make a name may stand anywhere, but a short one only first: "5 door" is no 5. */
function modelOfMake(pieces, models, from) {
  let weak;
  for (let at = 0; at < pieces.length; at += 1) {
    if (at > from && pieces[at].joined) continue;
    const spans = spansFrom(pieces, at).filter(({ key }) => at <= from || key.length > 2);
    const match = modelAmong(spans, models);
    if (match && isWeak(match)) weak ??= match;
    else if (match) return match;
  }
  return weak;
}

/** With no make the name comes first, and a number counts only as a badge: 320i, but not 3. */
function modelOfAnyMake(pieces, models) {
  const spans = spansFrom(pieces, 0).filter(({ key, to }) => /\D/.test(key) || pieces[to]?.joined);
  const match = modelAmong(spans, models);
  return match && isWeak(match) ? modelOfMake(pieces, match.found[0].make.models, 0) : match;
}

function misspeltModel(pieces, models, from) {
  const typed = keyOf(pieces.slice(from));
  if (models.some(({ keys }) => keys.some((listed) => listed.startsWith(typed)))) return undefined;
  const match = firstMatch(spansFrom(pieces, from), models, isSlipFor);
  return match && { ...match, key: match.found[0].keys[0] };
}

/** A Make field that was left unfinished: "Toy". */
function begunMake(pieces, makes, makeEnd) {
  const typed = pieces.filter(({ end }) => end <= makeEnd);
  if (!typed.length || typed.length === pieces.length) return undefined;
  return firstMatch([{ to: typed.length, key: keyOf(typed) }], makes, begins);
}

function readPieces(pieces, list, makeEnd) {
  const opening = spansFrom(pieces, 0);
  let make = firstMatch(opening, list.makes, isExactly);
  if (!make) {
    const match = modelOfAnyMake(pieces, list.models);
    if (match) return { pieces, models: list.models, from: 0, match };
    make = begunMake(pieces, list.makes, makeEnd) ?? firstMatch(opening, list.makes, isSlipFor);
  }
  const models = make
    ? list.models.filter((model) => make.found.includes(model.make))
    : list.models;
  const from = make ? afterMake(pieces, make.found, make.to) : 0;
  const match = (make && modelOfMake(pieces, models, from)) ?? misspeltModel(pieces, models, from);
  return { pieces, makes: make?.found, models, from, match };
}

/**
 * What the Make and Model fields say, read as one text: the `makes` recognised, the `models` that
 * this leaves, the piece that the model is written `from`, and the `match` of a whole name.
 */
export function readFields(list, { make, model }) {
  const makeText = plain(make);
  const text = `${makeText} ${plain(model)}`;
  const pieces = piecesOf(text);
  const reading = readPieces(withoutYears(pieces), list, makeText.length);
  if (reading.match || !reading.makes) return { ...reading, text };
  // A Peugeot 2008 is not a year.
  const withYears = readPieces(pieces, list, makeText.length);
  return { ...(withYears.match ? withYears : reading), text };
}
