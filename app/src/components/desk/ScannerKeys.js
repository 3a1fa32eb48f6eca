import { createRef, useEffect, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { typingHandlers } from '../kit/typing';

const CHECK_MS = 300;
const input = createRef();

/** Leaves the focus where the rest of a scan can press nothing. */
export const takeFocus = () => input.current?.focus();

/**
 * A phone gives a scanner's keys only to a focused field. This one is unseen, opens no keyboard, and
 * has the focus whenever no other does. Its scans are taken out of it like any field's.
 */
export function ScannerKeys() {
  const [value, setValue] = useState('');
  useEffect(() => {
    const hold = () => TextInput.State.currentlyFocusedInput() || takeFocus();
    const timer = setInterval(hold, CHECK_MS);
    return () => clearInterval(timer);
  }, []);
  const clear = () => setValue('');
  return (
    <TextInput
      ref={input}
      testID="scanner"
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      value={value}
      onBlur={clear}
      style={styles.unseen}
      {...typingHandlers({ value, onChangeText: setValue, onSubmitEditing: clear })}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
