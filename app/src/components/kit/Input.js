import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, space, type } from '../../styles/theme';
import { fieldBox } from './Field';
import { IconDisc } from './Icon';

/** A bordered text input, with an optional icon before it and a control after it. */
export function Input({ as: Control = TextInput, icon, after, error, onFocus, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldBox({ error, focused }), props.readOnly && styles.readOnly]}>
      {icon && <IconDisc name={icon} size={32} />}
      <Control
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.secondary}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {after}
    </View>
  );
}

// A line height shifts the text of a single-line input on iOS.
const { lineHeight, ...font } = type.body;

const styles = StyleSheet.create({
  input: {
    ...font,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: space.m,
    paddingLeft: 0,
    paddingRight: space.s,
    color: colours.heading,
  },
  multiline: { lineHeight, minHeight: 88, textAlignVertical: 'top' },
  readOnly: { backgroundColor: colours.page, borderColor: colours.border },
});
