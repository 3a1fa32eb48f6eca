import { useState } from 'react';
import { wholeCode } from '@seberang/domain/booking-search';
import { tidyPlate } from '@seberang/domain/plate';
import { SEARCH_PAUSE_MS } from '../../config/timing';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

// A pasted page of text would make too long a URL, so only its start is searched for.
const LONGER_THAN_ANY_MATCH = 20;

/** `box` is the props of a search field, and `search` its tidied text once typing has paused. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const search =
    wholeCode(value) ?? Array.from(tidyPlate(value)).slice(0, LONGER_THAN_ANY_MATCH).join('');
  return { box: { value, onChangeText }, search: useDebouncedValue(search, SEARCH_PAUSE_MS) };
}
