import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { Hint, Text } from './Text';

const GAP = 6;

// TalkBack announces a change inside a View that was already there. It ignores aria-live on a Text.
const FieldError = ({ error, id }) => (
  <View aria-live="polite" collapsable={false} style={!error && styles.silent}>
    {error ? (
      <Text id={id} variant="small" colour={colours.danger}>
        {error}
      </Text>
    ) : null}
  </View>
);

/** A `label` and an `aside` above a control. Below it, its `error` or `hint`, with the id `messageId`. */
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

/** The style of a field's bordered box. */
export const fieldBox = ({ error, focused }) => [
  styles.box,
  focused && styles.focused,
  error && styles.wrong,
];

const styles = StyleSheet.create({
  field: { gap: GAP },
  silent: { marginTop: -GAP },
  wrong: { borderColor: colours.danger },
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
