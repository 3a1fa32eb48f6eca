import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { STEPS } from '../../draft/steps';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Icon } from '../../components/kit/Icon';
import { useNarrow } from '../../components/kit/measures';
import { Text } from '../../components/kit/Text';

const groundOf = (offset) =>
  offset < 0 ? colours.success : offset ? colours.ahead : colours.accent;

/** Numbered circles: a green tick behind, orange now, slate ahead. */
export function Steps({ step }) {
  const text = useText();
  const circle = useNarrow() ? styles.smallCircle : styles.circle;
  const now = STEPS.indexOf(step);
  const spoken = text.steps.position(now + 1, STEPS.length, text.steps.names[step]);
  return (
    <View role="img" accessible aria-label={spoken} style={styles.steps}>
      {STEPS.map((name, index) => (
        <View key={name} style={[layout.tightRow, index > 0 && styles.stretch]}>
          {index > 0 && (
            <View
              style={[
                styles.link,
                { backgroundColor: index <= now ? colours.success : colours.ahead },
              ]}
            />
          )}
          <View style={[layout.centre, circle, { backgroundColor: groundOf(index - now) }]}>
            {index < now ? (
              <Icon name="check-bold" size={15} colour={colours.onDark} />
            ) : (
              <Text variant="caption" colour={colours.onDark}>
                {index + 1}
              </Text>
            )}
          </View>
          <Text variant="caption" colour={index === now ? colours.onDark : colours.onDarkMuted}>
            {text.steps.names[name]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs, paddingVertical: space.xs },
  stretch: { flexGrow: 1 },
  link: { flex: 1, height: 2, borderRadius: 1 },
  circle: { width: 28, height: 28, borderRadius: 14 },
  smallCircle: { width: 24, height: 24, borderRadius: 12 },
});
