import { CLASSES_BY_TYPE, classOfBody } from '@seberang/domain/vehicles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { colours, space } from '../../styles/theme';
import { Hint, Text } from '../kit/Text';
import { ClassOption, optionPanel } from './Suggestions';

const SHAPES = ['hatchback', 'long_hatchback', 'saloon', 'suv', 'mpv', 'pickup'];

/** The answers for each type, as `[shape, class]`. A motorcycle's are its two ranges of capacity. */
const ANSWERS = {
  car: SHAPES.map((body) => [body, classOfBody(body)]),
  motorcycle: CLASSES_BY_TYPE.motorcycle.map((sizeClass) => [sizeClass, sizeClass]),
};

/** Asks what an unlisted vehicle is, which gives its class. Once answered it shows the answer alone. */
export function ShapeQuestion({ fields, priceOf, onAnswer, onLayout }) {
  const text = useText();
  const [picked, setPicked] = useState();
  const all = ANSWERS[fields.vehicle_type];
  const answer = all.find(
    ([shape, sizeClass]) => shape === picked && sizeClass === fields.size_class,
  );
  const question = text.shape.question[fields.vehicle_type];

  function choose(shape, sizeClass) {
    setPicked(answer ? undefined : shape);
    onAnswer(sizeClass);
  }

  return (
    <View style={optionPanel} onLayout={answer ? undefined : onLayout}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="label">{question}</Text>
        <Hint colour={colours.label}>{answer ? text.shape.change : text.shape.unknown}</Hint>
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
            onPress={() => choose(shape, sizeClass)}
            style={answer && styles.chosen}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { padding: space.m, paddingBottom: space.s },
  chosen: { backgroundColor: colours.tint },
});
