import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { Hint, Text } from './Text';

const FieldError = ({ error, id }) =>
  error ? (
    <Text id={id} role="alert" aria-live="polite" variant="small" colour={colours.danger}>
      {error}
    </Text>
  ) : null;

/** A label above a control, and its error or hint below. */
export const Field = ({ label, aside, error, hint, messageId, children, style, ref }) => (
  <View ref={ref} collapsable={false} style={[styles.field, style]}>
    <View style={layout.spread}>
      <Text variant="label" colour={colours.label}>
        {label}
      </Text>
      {aside}
    </View>
    {children}
    <FieldError id={messageId} error={error} />
    {!error && hint && <Hint id={messageId}>{hint}</Hint>}
  </View>
);

export const fieldBox = ({ error, focused }) => [
  styles.box,
  focused && styles.focused,
  error && { borderColor: colours.danger },
];

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 52,
    paddingLeft: space.m,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.card,
  },
  focused: {
    borderColor: colours.brand,
    outlineColor: colours.brand,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
});
