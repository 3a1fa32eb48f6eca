import { readDateEntry } from '@seberang/domain/date-entry';
import { useId, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { barType, colours, space, TOUCH_TARGET } from '../../styles/theme';
import { isSecondTap } from './doubleTap';
import { Field } from './Field';
import { Icon } from './Icon';
import { Input } from './Input';
import { Hint } from './Text';

// A finger opens the calendar from anywhere on the field, and a mouse from its icon.
const unseen = {
  position: 'absolute',
  top: 0,
  right: 0,
  width: matchMedia('(pointer: coarse)').matches ? '100%' : TOUCH_TARGET,
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/**
 * A date that is typed, or picked from the browser's calendar. Text that is no date gives `onChange`
 * an empty one, so that the form refuses it. The browser's own date input takes no keys: it goes by
 * the browser's order of day and month, and turns a month of 18 into December.
 */
export function DateField({ value, earliest, latest, onChange, error, ...field }) {
  const text = useText();
  const messageId = useId();
  const input = useRef(null);
  const [entry, setEntry] = useState();
  // What was typed stands until the date is changed by something else.
  const typing = entry?.date === value ? entry : undefined;
  const inWords = value && text.date(value);
  const problem = !value && (error || typing?.left) ? text.dateField.unread : error;

  function type(typed) {
    const date = readDateEntry(typed) ?? '';
    setEntry({ typed, date });
    onChange(date);
  }

  const calendar = (
    <>
      <View style={styles.icon}>
        <Icon name="calendar-month" size={24} />
      </View>
      <input
        type="date"
        aria-hidden
        tabIndex={-1}
        required
        value={value}
        min={earliest}
        max={latest}
        style={unseen}
        onClick={(event) =>
          isSecondTap(event) ? event.preventDefault() : event.target.showPicker()
        }
        onKeyDown={() => input.current.focus()}
        onChange={({ target }) => {
          setEntry(undefined);
          if (target.value) onChange(target.value);
        }}
      />
    </>
  );

  return (
    <Field
      {...field}
      messageId={messageId}
      error={problem}
      aside={typing && value ? <Hint colour={colours.success}>{inWords}</Hint> : null}
    >
      <Input
        ref={input}
        aria-label={field.label}
        aria-describedby={problem || field.hint ? messageId : undefined}
        autoComplete="off"
        autoCorrect={false}
        placeholder={text.dateField.order}
        value={typing?.typed ?? inWords}
        error={problem}
        after={calendar}
        style={styles.date}
        onChangeText={type}
        onFocus={() => input.current.select()}
        onBlur={() => setEntry(value ? undefined : { typed: '', date: '', ...typing, left: true })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // An input cannot wrap, so text that grew freely would lose its year.
  date: { fontSize: barType.body.fontSize },
  icon: { marginLeft: -space.m, paddingRight: space.m },
});
