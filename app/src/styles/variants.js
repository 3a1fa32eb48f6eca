import { StyleSheet } from 'react-native';
import { colours, tones } from './theme';

/**
 * Returns `styleOf(value)`, made once for each value. A browser resolves a style from
 * `StyleSheet.create` once, but a plain object at every render. Each new one restyles the whole
 * page, so the `usual` values are made at the start.
 */
export function variants(make, usual = []) {
  const made = new Map();
  function styleOf(value) {
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: make(value) }).style);
    return made.get(value);
  }
  usual.forEach(styleOf);
  return styleOf;
}

const THEME = [...Object.values(colours), ...Object.values(tones).flatMap(Object.values)];

export const inkOf = variants((color) => ({ color }), THEME);
export const groundOf = variants((backgroundColor) => ({ backgroundColor }), THEME);
