import { SHAPES } from '@seberang/domain/shape-answer';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { colours, space } from '../../styles/theme';
import { TextButton } from '../kit/Button';
import { Hint, Text } from '../kit/Text';
import { ClassOption, optionPanel } from './Suggestions';

/**
 * Asks what a vehicle is, which gives its class. Once answered it shows the answer alone, and a tap
 * asks again. `listed` is the vehicle that the customer said is not theirs, which `onPick` takes back.
 */
export function ShapeQuestion({ fields, shape: given, unknown, listed, ...props }) {
  const { priceOf, onAnswer, onPick, onLayout } = props;
  const text = useText();
  const all = Object.entries(SHAPES[fields.vehicle_type]);
  const answer = all.find(
    ([shape, sizeClass]) => shape === given && sizeClass === fields.size_class,
  );
  const question = text.shape.question[fields.vehicle_type];
  const why = unknown ? text.shape.unknown : text.shape.asked;

  return (
    <View style={optionPanel} onLayout={answer ? undefined : onLayout}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="label">{question}</Text>
        <Hint colour={colours.label}>{answer ? text.shape.change : why}</Hint>
      </View>
      <View role="radiogroup" aria-label={question}>
        {(answer ? [answer] : all).map(([shape, sizeClass]) => (
          <ClassOption
            key={shape}
            role="radio"
            aria-checked={Boolean(answer)}
            name={text.shape.answers[shape]}
            sizeClass={sizeClass}
            body={shape}
            price={priceOf(sizeClass)}
            onPress={() => onAnswer(answer ? null : shape)}
            style={answer && styles.chosen}
          />
        ))}
      </View>
      {listed && (
        <TextButton
          icon="undo"
          label={text.shape.listedAfterAll(text.vehicleName(listed))}
          onPress={() => onPick(listed)}
          style={styles.back}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { padding: space.m, paddingBottom: space.s },
  back: { paddingHorizontal: space.m },
  chosen: { backgroundColor: colours.tint },
});
