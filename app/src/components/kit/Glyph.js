export { MaterialDesignIcons as Glyph } from '@react-native-vector-icons/material-design-icons';

/** On a phone the package loads its own font. */
export const iconFonts = {};
