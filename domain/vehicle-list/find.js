import {
  begins,
  differsByLetter,
  hasDigit,
  isSlipFor,
  keyOf,
  piecesOf,
  plain,
  spansFrom,
  withoutYears,
} from './typed.js';
import { isStrange } from './words.js';

const exactly = (key) => (entry) => entry.keys.includes(key);
const byBadge = (key) => (model) =>
  model.badges.some((badge) => badge.length === key.length && begins(badge, key));
const bySlip = (key) => (entry) => entry.keys.some((listed) => isSlipFor(listed, key));
const near = (key) => (entry) =>
  entry.keys.some((listed) => listed.length > 3 && differsByLetter(listed, key));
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

/** A slip for a long name, with every other name that is as near: "Seall" is a Seal or a Seal U. */
function slipAmong(spans, models) {
  const match = firstMatch(spans, models, bySlip);
  if (!match) return undefined;
  const key = match.found[0].keys.find((listed) => isSlipFor(listed, match.key));
  return {
    ...match,
    key,
    found: [...new Set([...match.found, ...models.filter(near(match.key))])],
  };
}

/** Every model of these that the pieces outside the match name too, or misspell. */
export function otherNames({ pieces, match, from }, models) {
  return pieces.flatMap((piece, at) => {
    if (at < from || (piece.joined && at > from) || (at >= match.from && at < match.to)) return [];
    const spans = spansFrom(pieces, at).filter(
      (span) => !isSlight(span, pieces) && (at >= match.to || span.to <= match.from),
    );
    const other = modelAmong(spans, models) ?? (isStrange(piece) && slipAmong(spans, models));
    return other && !isWeak(other) ? other : [];
  });
}

function misspeltModel(pieces, models, from) {
  if (models.some(beginning(keyOf(pieces.slice(from))))) return undefined;
  return slipAmong(spansFrom(pieces, from), models);
}

/** A Make field that was left unfinished: "Toy". */
const begunMake = (typed, makes) =>
  firstMatch([{ to: typed.length, key: keyOf(typed) }], makes, beginning);

/** A make that follows its model, as when the two fields are swapped: "Myvi", "Perodua". */
function inOrder(pieces, { makes }) {
  for (let at = 0; at < pieces.length; at += 1) {
    const make = !pieces[at].joined && firstMatch(spansFrom(pieces, at), makes, exactly);
    // A make's name can be a trim further on, as in "Myvi smart key", so it must end the text.
    if (make && at === 0) break;
    if (make?.to === pieces.length) return [...pieces.slice(at), ...pieces.slice(0, at)];
  }
  return pieces;
}

/** A model's name in the Make field may be an unlisted make's: a Boon Koon, or a Genesis GV70. */
const mayBeMake = (match, pieces, makeEnd) =>
  pieces[0].end <= makeEnd &&
  pieces.some(
    (piece, at) =>
      at >= match.to &&
      (isStrange(piece) || (piece.joined && at > match.to && hasDigit(piece.key))),
  );

/** A Make field that is one letter from a make, over one of that make's models: "Fit", "500X". */
function misspeltMake(pieces, makes, to) {
  const found = makes
    .filter(near(keyOf(pieces.slice(0, to))))
    .filter(({ models }) => modelAmong(spansFrom(pieces, to), models));
  return found.length ? { to, found } : undefined;
}

function readPieces(pieces, list, makeEnd) {
  const opening = spansFrom(pieces, 0);
  const inMakeField = pieces.filter(({ end }) => end <= makeEnd);
  const bothFilled = inMakeField.length > 0 && inMakeField.length < pieces.length;
  let make = firstMatch(opening, list.makes, exactly);
  if (bothFilled) make ??= misspeltMake(pieces, list.makes, inMakeField.length);
  if (!make) {
    const beginsMake = begunMake(pieces, list.makes);
    // In the Make field, "Chr" may yet be a Chrysler.
    const unfinished = beginsMake && inMakeField.length === pieces.length;
    const match = !unfinished && modelOfAnyMake(pieces, list.models);
    if (match && mayBeMake(match, pieces, makeEnd)) return { pieces, models: [], from: 0 };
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
  const reading = readPieces(inOrder(withoutYears(pieces), list), list, makeText.length);
  if (reading.match || !reading.makes) return { ...reading, text };
  // A Peugeot 2008 is not a year.
  const withYears = readPieces(pieces, list, makeText.length);
  return { ...(withYears.match ? withYears : reading), text };
}
