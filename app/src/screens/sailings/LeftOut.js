// What the clerk meant to tick or to move, and could not.
import { ScrollView, StyleSheet } from 'react-native';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';
import { tones } from '../../styles/theme';
import { Text } from '../../components/kit/Text';

/** The vehicles that a move left as they were, by reason. */
export function SkippedVehicles({ skipped, onDismiss }) {
  const words = useText().sailingVehicles;
  if (!skipped.length) return null;
  const lines = Object.entries(words.reasons).flatMap(([reason, why]) => {
    const plates = skipped.filter((one) => one.reason === reason).map(({ plate }) => plate);
    return plates.length ? `${why}: ${plates.join(', ')}` : [];
  });
  return (
    <Banner
      tone="danger"
      title={words.skipped(skipped.length)}
      message={lines.join('\n')}
      action={{ label: words.dismiss, icon: 'check', onPress: onDismiss }}
    />
  );
}

/** The scans that ticked nothing, newest first, from `useScanTicks`. */
export function RefusedScans({ scans: { refused, dismiss } }) {
  const words = useText().sailingVehicles;
  if (!refused.length) return null;
  const lineOf = ({ code, why, booking }) => words.scan[why](booking?.plate ?? code, booking);
  return (
    <Banner
      tone="danger"
      message={words.scan.refused(refused.length)}
      action={{ label: words.dismiss, icon: 'check', onPress: dismiss }}
    >
      <ScrollView tabIndex={0} style={styles.lines}>
        <Text variant="label" colour={tones.danger.ink}>
          {refused.map(lineOf).join('\n')}
        </Text>
      </ScrollView>
    </Banner>
  );
}

const styles = StyleSheet.create({ lines: { maxHeight: 90 } });
