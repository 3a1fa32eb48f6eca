// The whole icon font is 1.3 MB, so scripts/build-web.js cuts it down to the icons in use.
import { Text } from 'react-native';
import glyphs from '../../../assets/generated/icons.json';

const fontFamily = 'Icons';

export const iconFonts = { [fontFamily]: require('../../../assets/generated/icons.ttf') };

export const Glyph = ({ name, size, color, ...props }) => (
  <Text
    {...props}
    style={{ fontFamily, fontSize: size, lineHeight: size, color, userSelect: 'none' }}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);
