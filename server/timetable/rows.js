import Papa from 'papaparse';
import { asWritten, tidy } from '../../domain/text.js';

// Finds the table in a spreadsheet's CSV. Here and in this folder, a mistake is `{ line, problem }`.

export const ROW_LIMIT = 5000;

/** The headings that each column may have, in English or Malay. */
const HEADINGS = {
  route: ['route', 'routeid', 'laluan'],
  vessel: ['vessel', 'ship', 'kapal'],
  departs: ['departs', 'departson', 'departure', 'departuredate', 'etd', 'berlepas'],
  arrives: ['arrives', 'arriveson', 'arrival', 'arrivaldate', 'eta', 'tiba'],
  cutoff: ['cutoff', 'cutoffon', 'cutoffdate'],
  id: ['id'],
};
export const COLUMNS = Object.keys(HEADINGS);
const REQUIRED = ['route', 'vessel', 'departs', 'arrives'];

const letters = (text) =>
  tidy(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');
const columnOf = (heading) => COLUMNS.find((name) => HEADINGS[name].includes(letters(heading)));

/** The index of the line that names the most columns. A title above it may name one or two. */
function findHeader(lines) {
  const named = (line) =>
    new Set(
      line
        .split(/[^\p{L}]+/u)
        .map(columnOf)
        .filter(Boolean),
    ).size;
  const counts = lines.slice(0, 50).map(named);
  return counts.indexOf(Math.max(...counts));
}

/** Each record that holds anything, with the line on which it starts. It stops past the limit. */
function recordsFrom(lines, first) {
  const source = lines.slice(first).join('\n');
  const { delimiter } = Papa.parse(lines[first]).meta;
  const records = [];
  let [line, cursor] = [first + 1, 0];
  Papa.parse(source, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const cells = data.map(asWritten);
      if (cells.some(Boolean)) records.push({ line, cells, isBroken: errors.length > 0 });
      line += source.slice(cursor, meta.cursor).split('\n').length - 1;
      cursor = meta.cursor;
      if (records.length > ROW_LIMIT + 1) parser.abort();
    },
  });
  return records;
}

function headerProblem(columns) {
  const missing = REQUIRED.filter((name) => !columns.includes(name));
  if (missing.length > 0) {
    return `The header has no column for ${missing.join(', ')}. It needs ${REQUIRED.join(', ')}`;
  }
  const twice = columns.find((name, index) => name && columns.indexOf(name) < index);
  return twice && `Two columns are for ${twice}. Remove or rename one`;
}

function recordProblem({ cells, isBroken }, columns) {
  if (isBroken) return 'A quotation mark is out of place or not closed';
  const isTooWide = cells.slice(columns.length).some(Boolean);
  return isTooWide && 'It has more cells than the header. Put "quotes" around a cell with a comma';
}

/** `{ rows, mistakes }`, where a row is its `line` and the text in each of COLUMNS. */
export function readRows(source) {
  const lines = source.split(/\r*\n|\r/);
  const [header = { line: 1, cells: [] }, ...records] = recordsFrom(lines, findHeader(lines));
  const columns = header.cells.map(columnOf);
  const problem =
    headerProblem(columns) ||
    (records.length > ROW_LIMIT && `Over ${ROW_LIMIT} rows follow. Split the file`);
  if (problem) return { rows: [], mistakes: [{ line: header.line, problem }] };

  const [rows, mistakes] = [[], []];
  for (const record of records) {
    const { line, cells } = record;
    const problem = recordProblem(record, columns);
    const row = Object.fromEntries(
      COLUMNS.map((name) => [name, cells[columns.indexOf(name)] ?? '']),
    );
    if (problem) mistakes.push({ line, problem });
    else if (Object.values(row).some(Boolean)) rows.push({ line, ...row });
  }
  return { rows, mistakes };
}
