import { useNavigation } from '@react-navigation/native';
import { LONGEST_NAME, wholeCode } from '@seberang/domain/booking-search';
import { checkPlate } from '@seberang/domain/plate';
import { tidy } from '@seberang/domain/text';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useFindByPlate } from '../../api/bookingLookup';
import { SEARCH_PAUSE_MS } from '../../config/timing';
import { onBookingFinished, onScanned } from '../../stores/desk';
import { useText } from '../../stores/language';
import { SearchField } from '../../components/kit/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { hasFinePointer } from './pointer';
import { useTypeAnywhere } from './useTypeAnywhere';

// A pasted page of text would make too long a URL, so only its start is searched for.
const searchOf = (typed) => Array.from(tidy(typed)).slice(0, LONGEST_NAME).join('');

/**
 * The desk's search box. `onSearch` gets its text once typing has paused, so that a key draws only
 * the box. Enter does not wait, and calls `show` with a whole ID, or with the id of the active booking
 * that has exactly that plate. Anything else is only listed, and `show()` closes what was open.
 */
export function DeskSearch({ ref, autoFocus, onSearch, show }) {
  const words = useText().queue;
  const navigation = useNavigation();
  const findByPlate = useFindByPlate();
  const input = useRef(null);
  const latest = useRef('');
  const [typed, setTyped] = useState('');
  const [entered, setEntered] = useState();
  const [finished, setFinished] = useState(0);
  const paused = useDebouncedValue(typed, SEARCH_PAUSE_MS);
  useTypeAnywhere(input);

  function onChangeText(text) {
    latest.current = text;
    setTyped(text);
  }

  async function onSubmitEditing() {
    const asked = latest.current;
    if (!searchOf(asked)) return;
    setEntered(asked);
    // What is typed next then replaces this. Only a browser's input has the method.
    input.current.select?.();
    const code = wholeCode(asked);
    show(code);
    const { value: plate } = checkPlate(asked);
    const booking = !code && plate && (await findByPlate(plate));
    if (booking && latest.current === asked && navigation.isFocused()) show(booking.id);
  }

  const search = searchOf(!typed || typed === entered ? typed : paused);
  useEffect(() => void onSearch(search), [onSearch, search]);
  useImperativeHandle(ref, () => ({ clear: () => onChangeText('') }));
  useEffect(() => onScanned(() => onChangeText('')), []);
  useEffect(
    () =>
      onBookingFinished(() => {
        onChangeText('');
        setFinished((count) => count + 1);
      }),
    [],
  );
  useEffect(() => {
    if (!finished || !hasFinePointer()) return undefined;
    // By the next frame the queue is in front again, and a closed sheet has given the focus back.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [finished]);

  return (
    <SearchField
      ref={input}
      label={words.search}
      placeholder={words.searchExample}
      autoFocus={autoFocus && hasFinePointer()}
      value={typed}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmitEditing}
      blurOnSubmit={false}
      // A browser would select a moment late, and with it the start of a scan.
      selectTextOnFocus={Platform.OS !== 'web'}
    />
  );
}
