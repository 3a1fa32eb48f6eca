import { StyleSheet, View } from 'react-native';
import { isActive, STAGES } from '@seberang/domain/status';
import { useNarrow } from '../../components/kit/measures';
import { CappedText, Text } from '../../components/kit/Text';
import { useText } from '../../stores/language';
import { colours, space } from '../../styles/theme';

/** A bar of the five stages, filled as far as `status`. */
export function ProgressBar({ status }) {
  const reached = STAGES.indexOf(status);
  return (
    <View style={styles.bar}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={[styles.segment, index <= reached && styles.passed]} />
      ))}
    </View>
  );
}

/** The bar over the stages' names, where they fit. Nothing once the booking has ended. */
export function ProgressStrip({ status }) {
  const { stages, progress } = useText().detail;
  const narrow = useNarrow();
  if (!isActive(status)) return null;
  return (
    <View
      testID="progress"
      role="img"
      accessible
      aria-label={progress(STAGES.indexOf(status) + 1, STAGES.length, stages[status])}
    >
      <ProgressBar status={status} />
      {!narrow && (
        <View style={styles.names}>
          <CappedText>
            {STAGES.map((stage) => (
              <Text
                key={stage}
                variant="caption"
                colour={stage === status ? colours.accent : colours.secondary}
                style={styles.name}
              >
                {stages[stage]}
              </Text>
            ))}
          </CappedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colours.border },
  passed: { backgroundColor: colours.brand },
  // Five names need a little of the ticket's padding.
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    marginTop: space.xs,
    marginHorizontal: -space.s,
  },
  name: { flexGrow: 1, textAlign: 'center' },
});
