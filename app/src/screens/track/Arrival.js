import { StyleSheet, View } from 'react-native';
import { wordArrival } from '@seberang/domain/arrival';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { arrivalTones } from '../../styles/symbols';
import { colours, radius, space, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { Pill } from '../../components/kit/Pill';
import { Text } from '../../components/kit/Text';

/** The answer to "when can I collect it?", from `arrivalOf`. Nothing when it is not known. */
export function Arrival({ arrival }) {
  const text = useText();
  const { kind, date, earlier } = arrival;
  if (kind === 'none') return null;
  const headline = text.arrival.headlines[kind];
  const sentence =
    kind === 'aboard' ? text.arrival.aboard(arrival.sailing.vessel) : wordArrival(text, arrival);
  const { ink, ground } = tones[arrivalTones[kind]] ?? {
    ink: colours.heading,
    ground: colours.page,
  };
  return (
    <View testID="arrival" accessible style={[styles.panel, groundOf(ground)]}>
      {!headline && (
        <View style={layout.spread}>
          <Text variant="label" colour={colours.label}>
            {text.arrival.arrives}
          </Text>
          {earlier && <Pill tone="warning" icon="history" label={text.arrival.earlier(earlier)} />}
        </View>
      )}
      <Text variant="total" colour={ink}>
        {headline ?? text.date(date)}
      </Text>
      {sentence && (
        <Text variant="small" colour={colours.label}>
          {sentence}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 2,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.button,
  },
});
