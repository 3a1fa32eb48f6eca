// How much room words take on a printed page, in em. It errs on the wide side for Helvetica.

/** How much wider bold type is. */
export const BOLD = 1.1;

const WIDTHS = [
  [/[ijlftI .,:;'/]/, 0.28],
  [/[r()-]/, 0.34],
  [/[mMW@%]/, 0.95],
  [/[wA-Z&]/, 0.75],
  [/[ -~\u00a0-\u024f]/, 0.56],
];

const widthOf = (word) =>
  Array.from(word).reduce(
    (width, letter) => width + (WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 1.1),
    0,
  );

/** The number of lines that `words` wrap to in a column of this `width`. */
export function linesIn(width, words) {
  let lines = 0;
  for (const paragraph of words.split('\n')) {
    let used = Infinity;
    for (const word of paragraph.split(' ').map(widthOf)) {
      used += widthOf(' ') + word;
      if (used <= width) continue;
      lines += Math.max(1, Math.ceil(word / width));
      used = word % width;
    }
  }
  return lines;
}
