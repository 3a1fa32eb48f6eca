import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, gradients, radius, shadows, space, tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const outlined = { backgroundColor: colours.card, borderWidth: 1.5 };
const LOOKS = {
  primary: { ink: colours.onDark, box: { backgroundColor: colours.accent, ...shadows.action } },
  secondary: { ink: colours.accent, box: { ...outlined, borderColor: colours.tintDeep } },
  light: { ink: colours.accent, box: { backgroundColor: colours.card } },
  danger: { ink: colours.onDark, box: { backgroundColor: colours.danger } },
  cautious: { ink: colours.danger, box: { ...outlined, borderColor: colours.border } },
  plain: { ink: colours.label, box: { backgroundColor: tones.neutral.ground } },
  disabled: { ink: colours.ahead, box: { backgroundColor: colours.border } },
};

/** `held` ignores presses without looking any different. With `autoFocus`, Enter presses it. */
export function Button({
  label,
  icon,
  look = 'primary',
  busy,
  disabled,
  held,
  autoFocus,
  onPress,
}) {
  const button = useRef(null);
  useEffect(() => {
    if (!autoFocus) return undefined;
    // A frame later, once a sheet has noted where the focus came from.
    const frame = requestAnimationFrame(() => button.current?.focus({ preventScroll: true }));
    return () => cancelAnimationFrame(frame);
  }, [autoFocus]);
  const { ink, box } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      ref={button}
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || held)}
      onPress={busy ? undefined : onPress}
      style={[styles.button, box]}
    >
      {look === 'primary' && !disabled && (
        <LinearGradient {...gradients.action} style={styles.gradient} />
      )}
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={22} colour={ink} />
      )}
      <Text variant="lead" colour={ink} style={[layout.shrink, layout.centreText]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that reads as text. `spoken` is its fuller name for screen readers. */
export const TextButton = ({
  label,
  spoken = label,
  icon,
  colour = colours.accent,
  style,
  ...props
}) => (
  <Touchable aria-label={spoken} style={[layout.tightRow, styles.text, style]} {...props}>
    {icon && <Icon name={icon} size={18} colour={colour} />}
    {label && (
      <Text variant="label" colour={colour} style={layout.shrink}>
        {label}
      </Text>
    )}
  </Touchable>
);

export const IconButton = ({ icon, label, colour = colours.label, ground, onPress }) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    style={[layout.centre, { borderRadius: radius.pill, backgroundColor: ground }]}
  >
    <Icon name={icon} size={22} colour={colour} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.button,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.button },
  text: { maxWidth: '100%' },
});
