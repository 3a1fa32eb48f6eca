import { isAlias, isMap, isScalar, isSeq, LineCounter, parseDocument, stringify } from 'yaml';
import { checkEmail } from '../../domain/account.js';
import { WEEKDAYS } from '../../domain/closed-days.js';
import { LANGUAGES } from '../../domain/language.js';
import { PORT_IDS } from '../../domain/routes.js';
import { characterCount, tidy, tidyLines } from '../../domain/text.js';
import { readDays } from './typed-days.js';

// The operator's YAML file. A reader is `(node, place)`, and returns undefined for what is empty.
// It reports a mistake with `place.refuse` and carries on, so that all are listed together.

const LIST_LIMIT = 20;
const CLOSED_LIMIT = 200;
const USE_QUOTES = 'Put the whole text in "quotes"';

const isBlank = (node) => !node || (isScalar(node) && !tidy(node.value));

/** `fault(text)` says what else is wrong with it. */
const text =
  (most, { clean = tidy, fault } = {}) =>
  (node, { refuse }) => {
    if (!isScalar(node)) return refuse(node, `must be one text. ${USE_QUOTES} if it has a colon`);
    // YAML would read "Lot #12, Jalan Pelabuhan" as "Lot".
    if (node.type === 'PLAIN' && /^(\S| \d)/.test(node.comment ?? '')) {
      return refuse(node, `is cut short at "#". ${USE_QUOTES}, or give a comment its own line`);
    }
    // A word processor's quotes mean nothing to YAML.
    const value = clean(node.value).replace(/^[“‘]([^“”]*)[”’]$/, '$1');
    const problem = characterCount(value) > most ? `is over ${most} characters` : fault?.(value);
    return problem ? refuse(node, problem) : value;
  };

// The app dials it, so it cannot be two numbers or hold words.
const phone = text(30, {
  fault: (value) =>
    !/^\(?\+?([\s().\p{Pd}]*\d){5,15}$/u.test(value) && 'must be one number, like 03-0000 0000',
});
const email = text(254, {
  fault: (value) => checkEmail(value).error && 'must be one address, like desk@example.com',
});

const list = (item) => (node, place) => {
  if (!isSeq(node)) return place.refuse(node, 'must be a list, with "- " before each line');
  if (node.items.length > LIST_LIMIT) return place.refuse(node, `has over ${LIST_LIMIT} items`);
  const items = node.items.map((each) => place.read(item, each)).filter(Boolean);
  return items.length > 0 ? items : undefined;
};

function days(node, { refuse }) {
  if (!isScalar(node)) return refuse(node, 'must be a list of days, like [Sat, Sun, 2027-02-08]');
  return (
    readDays(node.value, CLOSED_LIMIT) ??
    refuse(
      node,
      `takes weekdays, and dates with their year and the day first, like Sun or 8/2/2027, not "${tidy(node.value)}"`,
    )
  );
}

/** Gives the weekdays in their order, and then the dates in theirs. */
function closed(node, place) {
  const items = isSeq(node) ? node.items : [node];
  const given = new Set(items.flatMap((item) => place.read(days, item) ?? []));
  if (given.size > CLOSED_LIMIT) return place.refuse(node, `has over ${CLOSED_LIMIT} days`);
  const weekdays = WEEKDAYS.filter((weekday) => given.delete(weekday));
  if (weekdays.length === WEEKDAYS.length) {
    return place.refuse(node, 'leaves no day open. To stop bookings, use "routes close"');
  }
  const all = [...weekdays, ...[...given].sort()];
  return all.length > 0 ? all : undefined;
}

const section = (readers) => (node, place) => {
  const keys = Object.keys(readers);
  const takes = `takes the keys ${keys.join(', ')}`;
  if (!isMap(node)) return place.refuse(node, `${takes}, each followed by a colon and a space`);
  const values = new Map();
  for (const pair of node.items) {
    const typed = tidy(String(pair.key ?? ''));
    const key = keys.find((each) => each.toLowerCase() === typed.toLowerCase());
    const hint = node.flow ? `. ${USE_QUOTES} if it has a comma` : '';
    if (!key) place.refuse(pair.key ?? node, `${takes}, not "${typed}"${hint}`);
    else if (values.has(key)) place.refuse(pair.key, `has "${key}" twice`);
    else values.set(key, place.read(readers[key], pair.value, key));
  }
  const given = keys.filter((key) => values.get(key)).map((key) => [key, values.get(key)]);
  return given.length > 0 ? Object.fromEntries(given) : undefined;
};

const each = (keys, reader) => section(Object.fromEntries(keys.map((key) => [key, reader])));
const lines = text(300, { clean: tidyLines });
const whatToBring = each(LANGUAGES, list(text(200)));

const operator = section({
  name: text(100),
  phone,
  email,
  ports: each(
    PORT_IDS,
    section({ terminal: text(100), address: lines, hours: lines, closed, phone }),
  ),
  dropoff: whatToBring,
  collection: whatToBring,
});

const SYNTAX_HINTS = {
  BLOCK_AS_IMPLICIT_KEY: `Check the indentation. ${USE_QUOTES} if it has a colon`,
  MULTILINE_IMPLICIT_KEY: 'A line must be like "key: text" or "- text", or start with #',
  MULTIPLE_DOCS: 'A second "---" starts another document. Remove it',
};

/** Returns `{ details, mistakes }`. `details` is null for a file that sets nothing. */
export function readOperatorFile(source) {
  const lineCounter = new LineCounter();
  const options = { schema: 'failsafe', uniqueKeys: false, prettyErrors: false, lineCounter };
  // Text copied from a web page is indented with no-break spaces.
  const document = parseDocument(source.normalize('NFKC').replace(/\r\n?/g, '\n'), options);
  const mistakes = [];
  const report = (offset, words) =>
    void mistakes.push(`Line ${lineCounter.linePos(offset).line}: ${words}.`);

  // What follows a mistake in the syntax is misread, so only the first is worth telling.
  const [error] = [...document.errors, ...document.warnings];
  if (error) {
    report(error.pos[0], SYNTAX_HINTS[error.code] ?? error.message);
    return { details: null, mistakes };
  }

  const placeAt = (path) => ({
    refuse: (node, words) => report(node.range[0], `${path.join('.') || 'the file'} ${words}`),
    read(reader, written, key) {
      const node = isAlias(written) ? written.resolve(document) : written;
      if (written && !node) return report(written.range[0], `${USE_QUOTES} if it starts with *`);
      return isBlank(node) ? undefined : reader(node, placeAt(key ? [...path, key] : path));
    },
  });
  return { details: placeAt([]).read(operator, document.contents) ?? null, mistakes };
}

export const writeOperatorFile = (details) => stringify(details, { lineWidth: 0 });
