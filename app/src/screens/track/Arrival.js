import { StyleSheet, View } from 'react-native';
import { wordOutlook } from '@seberang/domain/arrival';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { outlookTones } from '../../styles/symbols';
import { colours, radius, space, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { Pill } from '../../components/kit/Pill';
import { Text } from '../../components/kit/Text';

/** The answer to "when can I collect it?", from `outlookOf`. Nothing when there is no honest one. */
export function Outlook({ outlook }) {
  const text = useText();
  const { kind, date, earlier } = outlook;
  if (kind === 'none') return null;
  const headline = text.outlook.headlines[kind];
  const sentence =
    kind === 'aboard' ? text.outlook.aboard(outlook.sailing.vessel) : wordOutlook(text, outlook);
  const { ink, ground } = tones[outlookTones[kind]] ?? {
    ink: colours.heading,
    ground: colours.page,
  };
  return (
    <View testID="outlook" accessible style={[styles.panel, groundOf(ground)]}>
      {!headline && (
        <View style={layout.spread}>
          <Text variant="label" colour={colours.label}>
            {text.outlook.arrives}
          </Text>
          {earlier && <Pill tone="warning" icon="history" label={text.outlook.earlier(earlier)} />}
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
