import {
  begins,
  hasDigit,
  isSlipFor,
  keyOf,
  piecesOf,
  plain,
  spansFrom,
  withoutYears,
} from './typed.js';

const exactly = (key) => (entry) => entry.keys.includes(key);
const byBadge = (key) => (model) =>
  model.badges.some((badge) => badge.length === key.length && begins(badge, key));
const bySlip = (key) => (entry) => entry.keys.some((listed) => isSlipFor(listed, key));
export const beginning = (key) => (entry) => entry.keys.some((listed) => begins(listed, key));

/** A trim that stands for a model until another is named: a Cooper, or a Cooper Countryman. */
const isWeak = ({ found, key }) => found[0].weakKeys.includes(key);

/** The first span that any of these makes or models answers to, with all that do. */
function firstMatch(spans, entries, fitting) {
  for (const span of spans) {
    const found = entries.filter(fitting(span.key));
    if (found.length) return { ...span, found };
  }
}

/** Where the model begins: after the make, however often it is written. */
function afterMake(pieces, makes, from) {
  const again = firstMatch(spansFrom(pieces, from), makes, exactly);
  return again ? afterMake(pieces, makes, again.to) : from;
}

function modelAmong(spans, models) {
  for (const span of spans) {
    const match =
      firstMatch([span], models, exactly) ??
      (hasDigit(span.key) && firstMatch([span], models, byBadge));
    if (match) return match;
  }
}

/** Too little to name a vehicle away from its make: 3, 300 or RX, as against 320i, RX 350 or X5. */
function isSlight({ key, to }, pieces) {
  if (/^\d+$/.test(key)) return key.length < 3 || !pieces[to]?.joined;
  return /^\D\D?$/.test(key) && !/^\d{3}$/.test(pieces[to]?.key);
}

/** A name may stand anywhere after its make, but a slight one only first: "5 door" is no 5. */
function modelOfMake(pieces, models, from) {
  let weak;
  for (let at = 0; at < pieces.length; at += 1) {
    if (at > from && pieces[at].joined) continue;
    const spans = spansFrom(pieces, at).filter((span) => at <= from || !isSlight(span, pieces));
    const match = modelAmong(spans, models);
    if (match && isWeak(match)) weak ??= match;
    else if (match) return match;
  }
  return weak;
}

/** With no make the name comes first, since a word before it may be an unlisted make. */
function modelOfAnyMake(pieces, models) {
  const spans = spansFrom(pieces, 0).filter((span) => !isSlight(span, pieces));
  const match = modelAmong(spans, models);
  return match && isWeak(match) ? modelOfMake(pieces, match.found[0].make.models, 0) : match;
}

function misspeltModel(pieces, models, from) {
  if (models.some(beginning(keyOf(pieces.slice(from))))) return undefined;
  const match = firstMatch(spansFrom(pieces, from), models, bySlip);
  return match && { ...match, key: match.found[0].keys[0] };
}

/** A Make field that was left unfinished: "Toy". */
const begunMake = (typed, makes) =>
  firstMatch([{ to: typed.length, key: keyOf(typed) }], makes, beginning);

function readPieces(pieces, list, makeEnd) {
  const opening = spansFrom(pieces, 0);
  const inMakeField = pieces.filter(({ end }) => end <= makeEnd);
  const bothFilled = inMakeField.length > 0 && inMakeField.length < pieces.length;
  let make = firstMatch(opening, list.makes, exactly);
  if (!make) {
    const beginsMake = begunMake(pieces, list.makes);
    // In the Make field, "Chr" may yet be a Chrysler.
    const unfinished = beginsMake && inMakeField.length === pieces.length;
    const match = !unfinished && modelOfAnyMake(pieces, list.models);
    if (match) return { pieces, models: list.models, from: 0, match };
    if (bothFilled) make = begunMake(inMakeField, list.makes);
    make ??= firstMatch(opening, list.makes, bySlip);
    // An unlisted or unfinished make is not a misspelt model: Adiva is no Ativa, nor Rena an Arena.
    if (!make && (bothFilled || beginsMake)) return { pieces, models: list.models, from: 0 };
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
