import { wordChanges } from '@seberang/domain/timeline';
import { useText } from '../../stores/language';
import { tones } from '../../styles/theme';
import { Banner } from '../../components/kit/Banner';
import { Text } from '../../components/kit/Text';

/** What someone else changed in the booking while this form was being filled in. */
export function MeanwhileBanner({ changes, onAcknowledge }) {
  const text = useText();
  const words = text.change.meanwhile;
  const lines = wordChanges(text, changes);
  if (changes.status) lines.unshift(words.status(changes.status.to));
  return (
    <Banner
      urgent
      tone="warning"
      title={words.title}
      message={words.body}
      action={{ label: words.action, onPress: onAcknowledge }}
    >
      {lines.map((line) => (
        <Text key={line} variant="label" colour={tones.warning.ink}>
          {line}
        </Text>
      ))}
    </Banner>
  );
}
