import { StyleSheet, View } from 'react-native';
import { tidy } from '@seberang/domain/text';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, paints } from '../../styles/theme';
import { Chip } from '../kit/Chip';
import { TextField } from '../kit/TextField';

export function ColourField({ form }) {
  const text = useText();
  const field = form.field('colour');
  const typed = tidy(field.value).toLowerCase();
  return (
    <View style={layout.tightStack}>
      <TextField
        {...field}
        label={text.labels.colour}
        placeholder={text.vehicleStep.otherColour}
        autoCapitalize="words"
        autoComplete="off"
      />
      <View role="radiogroup" aria-label={text.vehicleStep.commonColours} style={layout.wrap}>
        {Object.entries(text.vehicleStep.colours).map(([paint, name]) => (
          <Chip
            key={paint}
            role="radio"
            label={name}
            chosen={typed === paint}
            aria-checked={typed === paint}
            before={<View style={[styles.swatch, { backgroundColor: paints[paint] }]} />}
            onPress={() => field.onChangeText(name)}
            style={styles.chip}
          />
        ))}
      </View>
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
