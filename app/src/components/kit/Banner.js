import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../stores/language';
import { layout } from '../../styles/layout';
import { radius, space, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { useReveal } from './ScrollArea';
import { Text } from './Text';

const ICONS = {
  danger: 'alert-circle',
  warning: 'alert',
  success: 'check-circle',
  info: 'information',
  neutral: 'information',
};

/**
 * A panel in a `tone`, with a `title`, a `message` and at most one `action`, `{ label, onPress }`.
 * An `urgent` one is scrolled to.
 */
export function Banner({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  action,
  urgent,
  children,
}) {
  const { ink, ground } = tones[tone];
  const panel = useRef(null);
  const reveal = useReveal();
  return (
    <View
      ref={panel}
      onLayout={urgent ? () => reveal(panel) : undefined}
      style={[styles.panel, groundOf(ground), action && styles.withAction]}
    >
      <Icon name={icon} colour={ink} />
      <View style={layout.fill}>
        <View role="alert" aria-live="polite" style={styles.words}>
          {title && (
            <Text variant="label" colour={ink}>
              {title}
            </Text>
          )}
          <Text variant="small" colour={ink}>
            {message}
          </Text>
          {children}
        </View>
        {action && <TextButton icon="arrow-right-circle" colour={ink} {...action} />}
      </View>
    </View>
  );
}

/** The `error` of a failed write, unless its message is already beside a field. */
export function WriteError({ error }) {
  const word = useWording();
  if (!error || error.fields) return null;
  return (
    <Banner tone={error.kind === 'unknown' ? 'warning' : 'danger'} message={word(error.reason)} />
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radius.button },
  withAction: { paddingBottom: 0 },
  words: { gap: 2 },
});
