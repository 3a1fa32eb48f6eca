import { useState } from 'react';
import { tidyPlate } from '../../../domain/plate.js';
import { SEARCH_PAUSE_MS } from '../config/timing';
import { useSettled } from './useSettled';

/** `box` is the props of a search field, and `search` its tidied text once typing has paused. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  return { box: { value, onChangeText }, search: useSettled(tidyPlate(value), SEARCH_PAUSE_MS) };
}
