import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small rounded control with a `label`, tinted when `chosen`. `before` is its icon or swatch. */
export const Chip = ({ label, before, chosen, style, ...props }) => (
  <Touchable
    aria-label={label}
    style={[layout.tightRow, styles.chip, chosen && styles.chosen, style]}
    {...props}
  >
    {before}
    <Text variant="label" colour={chosen ? colours.accent : colours.label} style={layout.shrink}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.card + 2,
    borderWidth: 1.5,
    borderColor: colours.border,
  },
  chosen: { borderColor: colours.brand, backgroundColor: colours.tint },
});
