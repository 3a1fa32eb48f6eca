import { useState } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { fromPickerDate, toPickerDate } from '@seberang/domain/dates';
import { useText } from '../../stores/language';
import { colours } from '../../styles/theme';
import { PickerField } from './PickerField';

/** Dates are `YYYY-MM-DD`. */
export function DateField({ value, earliest, latest, onChange, ...field }) {
  const text = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="calendar-month"
        value={text.date(value)}
        onPress={() => setOpen(true)}
        {...field}
      />
      <DateTimePickerModal
        isVisible={open}
        mode="date"
        display={Platform.OS === 'ios' ? 'inline' : 'default'}
        // With no date, confirming on iOS without scrolling returns today.
        date={toPickerDate(value < earliest ? earliest : value)}
        minimumDate={toPickerDate(earliest)}
        maximumDate={toPickerDate(latest)}
        accentColor={colours.accent}
        buttonTextColorIOS={colours.accent}
        isDarkModeEnabled={false}
        themeVariant="light"
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onChange(fromPickerDate(picked));
        }}
      />
    </>
  );
}
