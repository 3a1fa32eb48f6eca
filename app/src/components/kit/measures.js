import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../styles/theme';

export const useNarrow = () => useWindowDimensions().width < 360;

/** Whether there is room for a table with a panel beside it, as at a desk. */
export const useWide = () => useWindowDimensions().width >= 900;

const gutters = StyleSheet.create({
  narrow: { paddingHorizontal: space.m },
  usual: { paddingHorizontal: space.gutter },
});

/** The side margins of a screen. The narrowest phones need the room for content. */
export const useGutter = () => (useNarrow() ? gutters.narrow : gutters.usual);

const columnOf = (flexBasis) => ({ flexGrow: 1, flexShrink: 1, flexBasis });

/** Returns `column(points)`, for a component that has several of `useTextColumn`'s. */
export function useTextColumns() {
  const { fontScale } = useWindowDimensions();
  return (points) => columnOf(Platform.OS === 'web' ? `${points / 16}rem` : points * fontScale);
}

/** A flexible width that grows with the reader's text size, so that a row wraps before words break. */
export const useTextColumn = (points) => useTextColumns()(points);
