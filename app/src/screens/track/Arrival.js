import { StyleSheet, View } from 'react-native';
import { dayOfStatus, wordArrival } from '@seberang/domain/arrival';
import { isActive } from '@seberang/domain/status';
import { Pill } from '../../components/kit/Pill';
import { CappedText, Text } from '../../components/kit/Text';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { arrivalTones } from '../../styles/symbols';
import { colours, radius, space, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';

const PLAIN = { ink: colours.heading, ground: colours.page };

/** A `label` over a `day`, or a `headline`, with a `sentence` under either. */
function answerOf(text, booking, arrival) {
  const { status } = booking;
  const { kind, date, sailing } = arrival;
  const words = text.arrival;
  if (!isActive(status)) return { label: words.endedOn[status], day: dayOfStatus(booking) };
  if (kind === 'none') return {};
  if (kind === 'expected' || kind === 'aboard') {
    return { label: words.expected, day: date, sentence: words.ship[kind](sailing) };
  }
  return { headline: words.headlines[kind], sentence: wordArrival(text, arrival) };
}

/** The answer to "when can I collect it?", or the day that it ended. Nothing if it is not known. */
export function Arrival({ booking, arrival }) {
  const text = useText();
  const { label, day, headline, sentence } = answerOf(text, booking, arrival);
  if (!day && !headline) return null;
  const { ink, ground } = tones[arrivalTones[arrival.kind]] ?? PLAIN;
  const { earlier } = arrival;
  return (
    <View testID="arrival" accessible style={[styles.panel, groundOf(ground)]}>
      {label && (
        <View style={layout.spread}>
          <Text variant="label" colour={colours.label}>
            {label}
          </Text>
          {earlier && <Pill tone="warning" icon="history" label={text.arrival.earlier(earlier)} />}
        </View>
      )}
      {headline ? (
        <Text variant="section" colour={ink}>
          {headline}
        </Text>
      ) : (
        <CappedText>
          <Text variant="total" colour={ink}>
            {text.date(day)}
          </Text>
        </CappedText>
      )}
      {sentence && (
        <Text variant="small" colour={colours.label}>
          {sentence}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius.field },
});
