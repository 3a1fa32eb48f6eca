import { useState } from 'react';
import { tidyPlate } from '../../../domain/plate.js';
import { SEARCH_PAUSE_MS } from '../config/timing';
import { useSettled } from './useSettled';

// A pasted page of text finds nothing, as does its start, which is short enough for an address.
const LONGER_THAN_ANY_MATCH = 20;

/** `box` is the props of a search field, and `search` its tidied text once typing has paused. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const search = Array.from(tidyPlate(value)).slice(0, LONGER_THAN_ANY_MATCH).join('');
  return { box: { value, onChangeText }, search: useSettled(search, SEARCH_PAUSE_MS) };
}
