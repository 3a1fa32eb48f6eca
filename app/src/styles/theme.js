import { Platform } from 'react-native';
import { palette } from './palette';

export const colours = {
  /** For icons, rules and shapes. White on it is 3.3:1, so text uses `accent`. */
  brand: palette.orange,
  accent: palette.orangeDeeper,
  page: palette.slate50,
  card: palette.white,
  track: palette.slate100,
  tint: palette.peach,
  tintDeep: palette.peachDeep,
  border: palette.grey200,
  fieldBorder: palette.grey400,
  heading: palette.slate800,
  label: palette.grey700,
  secondary: palette.grey500,
  onDark: palette.white,
  onDarkMuted: palette.slate300,
  navy: palette.navy,
  sea: palette.navyLight,
  glass: palette.sky,
  ahead: palette.slate600,
  muted: palette.slate300,
  success: palette.green,
  danger: palette.red,
  veil: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 18, 51, 0.6)',
};

/** A text colour with the ground that it stands on. */
export const tones = {
  brand: { ink: colours.accent, ground: colours.tint },
  success: { ink: colours.success, ground: palette.greenTint },
  danger: { ink: colours.danger, ground: palette.redTint },
  warning: { ink: palette.amber, ground: palette.amberTint },
  info: { ink: palette.blue, ground: palette.blueTint },
  neutral: { ink: colours.label, ground: colours.track },
};

const diagonal = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export const gradients = {
  action: { colors: [palette.orangeDeep, palette.orangeDeeper], ...diagonal },
  // Text stands only on the navy part, at the top.
  backdrop: {
    colors: [palette.navy, palette.navyLight, palette.orange],
    locations: [0, 0.6, 1],
    start: { x: 0.2, y: 0 },
    end: { x: 0.8, y: 1 },
  },
  dawn: { colors: [palette.white, palette.peach] },
};

/** The swatches on the colour chips. */
export const paints = {
  White: palette.white,
  Grey: palette.grey500,
  Red: '#DC2626',
  Silver: palette.slate300,
  Black: '#111827',
  Blue: '#2563EB',
};

export const radius = { field: 12, button: 16, card: 20, ticket: 24, header: 32, pill: 999 };
export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20 };
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 560;

export const shadows = {
  card: { boxShadow: '0 4px 16px rgba(15, 23, 42, 0.07)' },
  bar: { boxShadow: '0 -4px 16px rgba(15, 23, 42, 0.16)' },
  action: { boxShadow: '0 6px 14px rgba(253, 80, 30, 0.3)' },
};

export const fonts = { medium: 'Inter-Medium', bold: 'Inter-SemiBold', heavy: 'Inter-ExtraBold' };

/** Text in bars that stay on screen grows only this much, so that content keeps its room. */
export const BAR_TEXT_GROWTH = 1.3;

// Phones scale text by the reader's setting. Browsers do so only for sizes given in rem.
const scalable = (points, growth) =>
  Platform.OS === 'web' ? `min(${points / 16}rem, ${points * growth}px)` : points;

const STYLES = {
  title: [fonts.heavy, 28, 34, -0.5],
  total: [fonts.heavy, 24, 30],
  section: [fonts.heavy, 20, 26],
  lead: [fonts.heavy, 18, 24],
  strong: [fonts.bold, 16, 22],
  body: [fonts.medium, 16, 22],
  label: [fonts.bold, 14, 20],
  small: [fonts.medium, 14, 20],
  caption: [fonts.bold, 12, 16],
};

const typeScale = (growth) =>
  Object.fromEntries(
    Object.entries(STYLES).map(([name, [font, size, line, letterSpacing = 0]]) => [
      name,
      {
        fontFamily: Platform.OS === 'web' ? `${font}, sans-serif` : font,
        fontSize: scalable(size, growth),
        lineHeight: scalable(line, growth),
        letterSpacing,
      },
    ]),
  );

export const type = typeScale(3);
export const barType = typeScale(BAR_TEXT_GROWTH);
