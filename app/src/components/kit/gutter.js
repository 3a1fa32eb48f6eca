import { useWindowDimensions } from 'react-native';
import { space } from '../../styles/theme';

/** The side margins of a screen. The narrowest phones need the room for content. */
export const useGutter = () => ({
  paddingHorizontal: useWindowDimensions().width < 360 ? space.m : space.gutter,
});
