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

export const Card = ({ style, ...props }) => <View style={[cardStyle, style]} {...props} />;
