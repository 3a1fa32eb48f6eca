import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../styles/theme';

/** Anything that can be tapped: thumb-sized, with a role, and showing when it is pressed. */
export function Touchable({ role = 'button', style, onPress, ...props }) {
  // In a browser, Pressable answers the space bar only for buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
