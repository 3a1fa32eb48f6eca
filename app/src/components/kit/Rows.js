import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { Hint, Text } from './Text';

/** A grey inset of `[label, value]` rows. Rows without a value are left out. */
export const Rows = ({ rows }) => (
  <View style={styles.inset}>
    {rows
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <View key={label} style={layout.spread}>
          <Hint>{label}</Hint>
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  inset: {
    backgroundColor: colours.page,
    borderRadius: radius.button,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    gap: space.s,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});
