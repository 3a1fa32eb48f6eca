// axe cannot judge text on a gradient, so the theme's pairs are checked here, along each gradient.
import { colours, gradients, tones } from '../src/styles/theme';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [red, green, blue] = rgb.map((c) =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

/** The lowest contrast of an ink against eleven points from one ground colour to another. */
function worstContrast(ink, [from, to = from]) {
  const points = Array.from({ length: 11 }, (_, step) =>
    channels(from).map((start, index) => start + ((channels(to)[index] - start) * step) / 10),
  );
  return Math.min(...points.map((ground) => contrast(channels(ink), ground)));
}

const TEXT_ON = {
  'the action gradient': [gradients.action.colors, ['onDark']],
  "the backdrop's navy part": [gradients.backdrop.colors.slice(0, 2), ['onDark', 'onDarkMuted']],
  'the dawn gradient': [gradients.dawn.colors, ['heading', 'label', 'accent']],
  'a toast or a red button': [[colours.success, colours.danger], ['onDark']],
  'cards and the page': [
    [colours.card, colours.page],
    ['heading', 'label', 'secondary', 'accent', 'danger'],
  ],
};

describe.each(Object.entries(TEXT_ON))('on %s', (_, [grounds, inks]) => {
  test.each(inks)('%s text meets AA', (ink) => {
    expect(worstContrast(colours[ink], grounds)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.keys(tones))('the %s tone meets AA on its own ground and on white', (name) => {
  const { ink, ground } = tones[name];
  expect(worstContrast(ink, [ground, colours.card])).toBeGreaterThanOrEqual(4.5);
});

test("a field's border meets the 3:1 asked of controls", () => {
  expect(worstContrast(colours.fieldBorder, [colours.card])).toBeGreaterThanOrEqual(3);
});

test('the brand orange meets the 3:1 asked of icons, on each ground that they have', () => {
  expect(worstContrast(colours.brand, [colours.card, colours.page])).toBeGreaterThanOrEqual(3);
  expect(worstContrast(colours.brand, [colours.tint])).toBeGreaterThanOrEqual(3);
});
