import { useEffect, useEffectEvent } from 'react';
import { scanReader } from './scanReader';

const MODIFIERS = ['Shift', 'CapsLock', 'Control', 'Alt', 'AltGraph'];
/** More than an ID with any prefix. */
const KEYS_KEPT = 32;

/** Leaves the focus where the rest of a scan can press nothing. */
export const takeFocus = () => document.activeElement.blur();

function swallow(event) {
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Gives each field the text that it had before these keys. */
function untype(keys) {
  for (const field of new Set(keys.map((key) => key.field).filter(Boolean))) {
    const { before } = keys.find((key) => key.field === field);
    // React notices the change only if it is made past its own setter.
    Reflect.set(Object.getPrototypeOf(field), 'value', before, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  }
}

/** Reads every key before the page does. Returns a stop function. */
function watchKeys(onScan) {
  const { read, settle } = scanReader();
  let keys = [];
  // The first Enter or Tab after an ID is the scanner's, however late it comes.
  let suffixDue = false;

  function take({ code, start }) {
    untype(keys.slice(start));
    keys = [];
    suffixDue = true;
    takeFocus();
    onScan(code);
  }
  function startAfresh() {
    settle();
    const wasDue = suffixDue;
    keys = [];
    suffixDue = false;
    return wasDue;
  }
  function onCharacter(event) {
    const { key, target } = event;
    const isMark = !/[a-z0-9]/i.test(key);
    if (isMark) settle();
    if (isMark && suffixDue) return swallow(event);
    suffixDue = false;
    const field = target.matches('input, textarea') ? target : undefined;
    // Whatever else is scanned ends with Enter too, which must find no button to press.
    if (!field && key !== ' ') target.blur();
    keys = [...keys.slice(-KEYS_KEPT), { key, field, before: field?.value }];
    return read(keys.map((one) => one.key).join(''), take) && swallow(event);
  }
  function onKeyDown(event) {
    const { key = '', ctrlKey, metaKey } = event;
    if (MODIFIERS.includes(key)) return;
    if (key.length === 1 && !ctrlKey && !metaKey) return void onCharacter(event);
    // Some scanners send a line feed as Ctrl+J, which would open the browser's downloads.
    const isLineFeed = ctrlKey && key.toLowerCase() === 'j';
    if ((startAfresh() && ['Enter', 'Tab'].includes(key)) || isLineFeed) swallow(event);
  }

  window.addEventListener('keydown', onKeyDown, true);
  window.addEventListener('pointerdown', startAfresh, true);
  return () => {
    window.removeEventListener('keydown', onKeyDown, true);
    window.removeEventListener('pointerdown', startAfresh, true);
  };
}

/** A browser reports a scanner's keys wherever the focus is. */
export function ScannerKeys({ onScan }) {
  const scanned = useEffectEvent(onScan);
  useEffect(() => watchKeys(scanned), []);
  return null;
}
