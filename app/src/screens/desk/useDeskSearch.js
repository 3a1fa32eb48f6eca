import { useNavigation } from '@react-navigation/native';
import { tidy } from '@seberang/domain/text';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { SEARCH_PAUSE_MS } from '../../config/timing';
import { onBookingFinished } from '../../stores/desk';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTypeAnywhere } from './useTypeAnywhere';

// A pasted page of text would make too long a URL, so only its start is searched for.
const LONGEST_NAME = 80;
const searchOf = (typed) => Array.from(tidy(typed)).slice(0, LONGEST_NAME).join('');

/**
 * The desk's search box. `search` is its text once typing has paused. A scanner ends with Enter,
 * which does not wait: it asks `find(search)` afresh, and a sole match goes to `onOpen`.
 */
export function useDeskSearch(find, onOpen) {
  const navigation = useNavigation();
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
    // The next scan then replaces this one. Only a browser's input has the method.
    input.current.select?.();
    const matches = await find(searchOf(asked));
    if (matches.length === 1 && latest.current === asked && navigation.isFocused()) {
      onOpen(matches[0]);
    }
  }

  useEffect(
    () =>
      onBookingFinished(({ number }) => {
        onChangeText('');
        setFinished(number);
      }),
    [],
  );
  useEffect(() => {
    if (!finished) return undefined;
    // By the next frame the queue is in front again, and a closed sheet has given the focus back.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [finished]);

  return {
    search: searchOf(!typed || typed === entered ? typed : paused),
    box: {
      ref: input,
      value: typed,
      onChangeText,
      onSubmitEditing,
      blurOnSubmit: false,
      // A browser would select a moment late, and with it the start of a scan.
      selectTextOnFocus: Platform.OS !== 'web',
    },
  };
}
