import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../styles/theme';
import { singleTap } from './doubleTap';

/**
 * Anything that can be tapped: thumb-sized, with a `role`, and showing when it is pressed. A double
 * tap calls `onPress` once, and does nothing to a control that its first half brought there.
 * `onDown` is called as soon as a finger is on it, in time to load what the tap will show.
 */
export function Touchable({ role = 'button', style, onDown, onPress, ...props }) {
  function onKeyDown(event) {
    // A key that is held down would go on to press whatever takes the focus.
    if (event.repeat && [' ', 'Enter'].includes(event.key)) return event.preventDefault();
    // In a browser, Pressable answers the space bar only for buttons.
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      {...(onDown && { delayPressIn: 0, onPressIn: onDown })}
      onPress={singleTap(onPress)}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
