// The whole icon font is 1.3 MB, so scripts/build-web.js cuts it down to the icons in use.
import glyphs from '../../../assets/generated/icons.json';

const fontFamily = 'Icons';

export const iconFonts = { [fontFamily]: require('../../../assets/generated/icons.ttf') };

// A bare element, which costs a fraction of a Text. It is positioned, as a Text is, so that it
// paints over an earlier sibling that is.
export const Glyph = ({ name, size, color }) => (
  <span
    aria-hidden
    style={{ font: `${size}px/1 ${fontFamily}`, color, position: 'relative', userSelect: 'none' }}
  >
    {String.fromCodePoint(glyphs[name])}
  </span>
);
