import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, shadows, space } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One `value` of a few, on a grey track. `options` and `icons` map each value to its label and icon.
 * With `tabs` it is spoken as tabs.
 */
export const Segmented = ({ label, options, icons, value, onChange, tabs }) => (
  <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
    {Object.entries(options).map(([option, name]) => {
      const chosen = option === value;
      const ink = chosen ? colours.accent : colours.label;
      return (
        <Touchable
          key={option}
          aria-label={name}
          {...(tabs
            ? { role: 'tab', 'aria-selected': chosen }
            : { role: 'radio', 'aria-checked': chosen })}
          onPress={() => onChange(option)}
          style={[layout.tightRow, styles.segment, chosen && styles.chosen]}
        >
          {icons && <Icon name={icons[option]} colour={ink} />}
          <Text variant="label" colour={ink} style={layout.shrink}>
            {name}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: colours.track,
  },
  segment: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colours.card, borderColor: colours.brand, ...shadows.card },
});
