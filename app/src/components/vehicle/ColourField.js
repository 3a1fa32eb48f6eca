import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS, namedColour } from '@seberang/domain/colours';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, paints } from '../../styles/theme';
import { Chip } from '../kit/Chip';
import { TextField } from '../kit/TextField';

function ColourChips({ chosen, onPick }) {
  const text = useText();
  return (
    <View role="radiogroup" aria-label={text.vehicleStep.commonColours} style={layout.wrap}>
      {COLOURS.map((paint) => (
        <Chip
          key={paint}
          role="radio"
          label={text.colour(paint)}
          chosen={chosen === paint}
          aria-checked={chosen === paint}
          before={<View style={[styles.swatch, { backgroundColor: paints[paint] }]} />}
          onPress={() => onPick(paint)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

export function ColourField({ form }) {
  const text = useText();
  const field = form.field('colour');
  const chosen = namedColour(text, field.value);
  // While it is being typed in, the field shows just what was typed.
  const [typed, setTyped] = useState('');
  // A colour that can be picked is stored as if it was, so that a clerk reads it in their language.
  const stored = (colour) => namedColour(text, colour) ?? colour;

  function type(colour) {
    setTyped(colour);
    field.onChangeText(stored(colour));
  }

  const { change } = form;
  const pick = (colour) => {
    setTyped('');
    change({ colour });
  };

  return (
    <View style={layout.tightStack}>
      <TextField
        {...field}
        value={stored(typed) === field.value ? typed : text.colour(field.value)}
        onChangeText={type}
        label={text.labels.colour}
        placeholder={text.vehicleStep.otherColour}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ColourChips chosen={chosen} onPick={pick} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '28%', justifyContent: 'center', paddingHorizontal: 6 },
  swatch: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
  },
});
