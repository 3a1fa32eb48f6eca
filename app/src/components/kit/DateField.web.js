import { View } from 'react-native';
import { useText } from '../../stores/language';
import { isSecondTap } from './doubleTap';
import { Field, fieldBox } from './Field';
import { PickerFace } from './PickerField';

const overTile = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own date input, lying unseen over the same tile that phones show. */
export function DateField({ value, earliest, latest, onChange, ...field }) {
  const text = useText();
  return (
    <Field {...field}>
      <View style={fieldBox(field)}>
        <PickerFace icon="calendar-month" value={text.date(value)} />
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          required
          value={value}
          min={earliest}
          max={latest}
          style={overTile}
          onClick={(event) =>
            isSecondTap(event) ? event.preventDefault() : event.target.showPicker()
          }
          onChange={(event) => event.target.value && onChange(event.target.value)}
        />
      </View>
    </Field>
  );
}
