import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colours, space, type } from '../../styles/theme';
import { fieldBox } from './Field';
import { IconDisc } from './Icon';
import { typingHandlers } from './typing';

const SELECTION_COLOURS = Platform.select({
  // Android paints a selection in its colour at full strength, behind the text.
  android: {
    selectionColor: colours.tintDeep,
    cursorColor: colours.accent,
    selectionHandleColor: colours.accent,
  },
  ios: { selectionColor: colours.accent },
});

/** A bordered text input, with an `icon` before it and a control `after` it. `as` replaces TextInput. */
export function Input({
  as: Control = TextInput,
  icon,
  after,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldBox({ error, focused }), props.readOnly && styles.readOnly]}>
      {icon && <IconDisc name={icon} size={32} />}
      <Control
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.secondary}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...SELECTION_COLOURS}
        {...props}
        {...typingHandlers(props)}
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
