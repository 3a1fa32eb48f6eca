import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '../../styles/theme';

export const { cardStyle } = StyleSheet.create({
  cardStyle: {
    backgroundColor: colours.card,
    borderRadius: radius.card,
    padding: space.gutter,
    gap: space.l,
    ...shadows.card,
  },
});

/** A white rounded panel. It takes a View's props. */
export const Card = ({ style, ...props }) => <View style={[cardStyle, style]} {...props} />;
