import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A set of `Choice`s. Its `label` is only spoken. */
export const ChoiceGroup = ({ label, style, children }) => (
  <View role="radiogroup" aria-label={label} style={[layout.tightStack, style]}>
    {children}
  </View>
);

/** A card that is one of a set, spoken as its `label`. Its content should hold a `ChoiceMark`. */
export const Choice = ({ label, chosen, disabled, style, ...props }) => (
  <Touchable
    role="radio"
    aria-label={label}
    aria-checked={chosen}
    disabled={disabled}
    style={[styles.choice, chosen && styles.chosen, disabled && styles.disabled, style]}
    {...props}
  />
);

/** The circle that shows whether a choice is `chosen` or `disabled`. */
export function ChoiceMark({ chosen, disabled }) {
  if (disabled) return <Icon name="cancel" size={24} colour={colours.fieldBorder} />;
  if (chosen) return <Icon name="check-circle" size={24} colour={colours.accent} />;
  return <Icon name="circle-outline" size={24} colour={colours.fieldBorder} />;
}

/** A plain list of choices. `options` is `[value, label]` pairs. */
export const Choices = ({ label, options, value, onChange }) => (
  <ChoiceGroup label={label}>
    {options.map(([option, name]) => (
      <Choice
        key={name}
        label={name}
        chosen={option === value}
        onPress={() => onChange(option)}
        style={layout.row}
      >
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
        <ChoiceMark chosen={option === value} />
      </Choice>
    ))}
  </ChoiceGroup>
);

const styles = StyleSheet.create({
  choice: {
    padding: space.m,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.brand, backgroundColor: colours.tint },
  disabled: { backgroundColor: colours.track },
});
