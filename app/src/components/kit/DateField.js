import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { fromPickerDate, toPickerDate } from '@seberang/domain/dates';
import { useText } from '../../stores/language';
import { colours } from '../../styles/theme';
import { PickerField } from './PickerField';

const IOS_MODAL = { supportedOrientations: ['portrait', 'landscape'] };
const CENTRED = { alignItems: 'center' };
/** The height of iOS's calendar with its two buttons. A phone on its side gets the wheels. */
const CALENDAR_HEIGHT = 520;

/** A date from `earliest` to `latest`, in the system's picker. Dates are `YYYY-MM-DD`. */
export function DateField({ value, earliest, latest, onChange, ...field }) {
  const text = useText();
  const [open, setOpen] = useState(false);
  const iosDisplay = useWindowDimensions().height < CALENDAR_HEIGHT ? 'spinner' : 'inline';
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
        display={Platform.OS === 'ios' ? iosDisplay : 'default'}
        // With no date, confirming on iOS without scrolling returns today.
        date={toPickerDate(value < earliest ? earliest : value)}
        minimumDate={toPickerDate(earliest)}
        maximumDate={toPickerDate(latest)}
        locale={text.language.tag}
        confirmTextIOS={text.datePicker.confirm}
        cancelTextIOS={text.datePicker.cancel}
        positiveButton={{ label: text.datePicker.confirm, textColor: colours.accent }}
        negativeButton={{ label: text.datePicker.cancel, textColor: colours.accent }}
        pickerStyleIOS={CENTRED}
        modalPropsIOS={IOS_MODAL}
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
