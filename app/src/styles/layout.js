import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, space } from './theme';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  centre: { alignItems: 'center', justifyContent: 'center' },
  centreText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  /** Two things at opposite ends of a line, which stack when they don't fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    rowGap: space.xs,
  },
  stack: { gap: space.l },
  tightStack: { gap: space.s },
});
