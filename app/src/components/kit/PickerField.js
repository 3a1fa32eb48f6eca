import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Field, fieldBox } from './Field';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** What a picker shows: an `icon`, and its `value` or else its `placeholder`. */
const PickerFace = ({ icon, value, placeholder }) => (
  <>
    {icon && <IconDisc name={icon} size={32} />}
    <Text
      variant={value ? 'strong' : 'body'}
      colour={value ? colours.heading : colours.secondary}
      style={[layout.fill, styles.value]}
    >
      {value ?? placeholder}
    </Text>
    <View style={styles.chevron}>
      <Icon name="chevron-down" size={24} colour={colours.secondary} />
    </View>
  </>
);

/** A Field whose `value` is chosen in a sheet or a system picker, which `onPress` opens. */
export const PickerField = ({ label, error, hint, style, onPress, ...face }) => (
  <Field {...{ label, error, hint, style }}>
    <Touchable
      aria-label={`${label}: ${face.value ?? face.placeholder}`}
      onPress={onPress}
      style={fieldBox({ error })}
    >
      <PickerFace {...face} />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  value: { paddingVertical: space.xs },
  chevron: { paddingRight: space.s },
});
