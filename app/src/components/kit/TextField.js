import { useId, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { characterCount, tidyLines } from '@seberang/domain/text';
import { useText } from '../../stores/language';
import { colours } from '../../styles/theme';
import { IconButton } from './Button';
import { Field } from './Field';
import { Input } from './Input';
import { useReveal } from './ScrollArea';
import { Hint } from './Text';

/**
 * `onNext` makes the keyboard's return key move on, keeping the keyboard open; `onDone` submits.
 * `limit` adds a counter, and never cuts the text.
 */
export function TextField({ label, hint, limit, style, onNext, onDone, onFocus, ...props }) {
  const text = useText();
  const messageId = useId();
  const field = useRef(null);
  const reveal = useReveal();
  const length = limit && characterCount(tidyLines(props.value));
  const counter = limit && (
    <Hint colour={length > limit ? colours.danger : colours.secondary}>
      {text.counter(length, limit)}
    </Hint>
  );

  return (
    <Field ref={field} {...{ label, hint, messageId, style }} error={props.error} aside={counter}>
      <Input
        aria-label={label}
        aria-describedby={props.error || hint ? messageId : undefined}
        accessibilityHint={props.error ?? hint}
        {...(onNext && { enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: onNext })}
        {...(onDone && { enterKeyHint: 'go', onSubmitEditing: () => onDone() })}
        onFocus={() => {
          // A browser keeps the focused field above its keyboard by itself.
          if (Platform.OS !== 'web') reveal(field);
          onFocus?.();
        }}
        {...props}
      />
    </Field>
  );
}

/** A TextField whose text is hidden until its eye is pressed. */
export function PasswordField(props) {
  const text = useText();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? text.hidePassword : text.showPassword}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={toggle}
      {...props}
    />
  );
}
