import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, shadows, space, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const outlined = { backgroundColor: colours.card, borderWidth: 1.5 };
const lookOf = (ink, box) => ({ ink, ...StyleSheet.create({ box }) });
const LOOKS = {
  primary: lookOf(colours.onDark, { backgroundColor: colours.accent, ...shadows.action }),
  secondary: lookOf(colours.accent, { ...outlined, borderColor: colours.tintDeep }),
  light: lookOf(colours.accent, { backgroundColor: colours.card }),
  danger: lookOf(colours.onDark, { backgroundColor: colours.danger }),
  cautious: lookOf(colours.danger, { ...outlined, borderColor: colours.border }),
  plain: lookOf(colours.label, { backgroundColor: tones.neutral.ground }),
  disabled: lookOf(colours.ahead, { backgroundColor: colours.border }),
};

/**
 * `look` is one of LOOKS. A `busy` button shows a spinner in place of its `icon`, and ignores
 * presses. With `autoFocus`, Enter presses it.
 */
export function Button({ label, icon, look = 'primary', busy, disabled, autoFocus, onPress }) {
  const button = useRef(null);
  useEffect(() => {
    // After a sheet has noted where the focus came from, but before the next key can reach its Close.
    if (autoFocus) queueMicrotask(() => button.current?.focus({ preventScroll: true }));
  }, [autoFocus]);
  const { ink, box } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      ref={button}
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled)}
      onPress={busy ? undefined : onPress}
      style={[styles.button, box]}
    >
      {look === 'primary' && !disabled && <Gradient name="action" style={styles.gradient} />}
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

/** A round `icon` on an optional `ground`. Its `label` is only spoken. */
export const IconButton = ({ icon, label, colour = colours.label, ground, onPress }) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    style={[layout.centre, styles.round, ground && groundOf(ground)]}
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
  round: { borderRadius: radius.pill },
  text: { maxWidth: '100%', paddingVertical: space.s },
});
