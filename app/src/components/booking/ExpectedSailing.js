import { StyleSheet, View } from 'react-native';
import { expectedSailing } from '@seberang/domain/expected-sailing';
import { useDropoffWindow } from '../../hooks/useDropoffWindow';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { radius, space, tones } from '../../styles/theme';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

const { ink, ground } = tones.info;

/**
 * The sailing that a vehicle dropped off on `dropoffDate` should go on; with no date, the next one
 * that can still be booked for. Nothing when none is known, or while the date is half typed.
 */
export function ExpectedSailing({ routeId, dropoffDate, sailings = [] }) {
  const text = useText();
  const today = useToday();
  const { earliest } = useDropoffWindow();
  const dropoff_date = dropoffDate ?? earliest;
  const sailing = expectedSailing(sailings, { route_id: routeId, dropoff_date }, today);
  if (!sailing || !dropoff_date) return null;
  return (
    <View testID="expected-sailing" aria-live="polite" style={styles.line}>
      <Icon name="ferry" colour={ink} />
      <Text variant="small" colour={ink} style={layout.fill}>
        {text.arrival.sentences.expected({ sailing })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.s,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: ground,
  },
});
