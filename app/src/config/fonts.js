import { iconFonts } from '../components/kit/Glyph';
import { fonts } from '../styles/theme';

export const fontFiles = {
  [fonts.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fonts.bold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.heavy]: require('../../assets/fonts/Inter-ExtraBold.ttf'),
  ...iconFonts,
};
