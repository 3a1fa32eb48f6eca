import { tidy } from './text.js';

/** The colours that can be picked, as they are stored in every language. */
export const COLOURS = ['White', 'Grey', 'Red', 'Silver', 'Black', 'Blue'];

/**
 * A catalogue's colours. One that was typed rather than picked is shown as it was typed. `paint` is
 * for a colour with no label beside it, whose name is put as `alone` gives it.
 */
export const colourWords = (names, alone = (name) => name) => ({
  colours: names,
  colour: (stored) => (COLOURS.includes(stored) ? names[stored] : stored),
  paint: (stored) => (COLOURS.includes(stored) ? alone(names[stored]) : stored),
});

/** The colour to pick that this text names, in English or in the language of `text`. */
export function namedColour(text, typed) {
  const name = tidy(typed).toLowerCase();
  return COLOURS.find((one) => [one, text.colour(one)].some((word) => word.toLowerCase() === name));
}
