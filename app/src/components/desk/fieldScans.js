import { findScan } from '@seberang/domain/scan';
import { watchTyping } from '../kit/typing';
import { takeFocus } from './ScannerKeys';
import { scanReader } from './scanReader';

const holdsId = (text) => findScan(text)?.unsure === false;
/** A field's value can be a few keys behind its text. */
const isTypedOn = (value, text) => value !== '' && text.startsWith(value);

/**
 * Takes scans out of every field's text, which is all that a phone reports of a scanner's keys.
 * Returns a stop function.
 */
export function watchFields(onScan) {
  const { read, settle } = scanReader();
  let justScanned = false;

  return watchTyping(({ value = '', enterKeyHint, onChangeText, onSubmitEditing }) => ({
    onChangeText(text) {
      const isSuffix = justScanned && text !== value && text.replace(/[\r\n\t]+$/, '') === value;
      justScanned = false;
      if (isSuffix) return;
      function take({ code, start, end }) {
        justScanned = true;
        onChangeText(text.slice(0, start) + text.slice(end));
        takeFocus();
        onScan(code);
      }
      // An ID that is pasted into a search box is a search.
      const pasted = enterKeyHint === 'search' && !isTypedOn(value, text);
      const scan = !pasted && !holdsId(value) && read(text, take);
      if (!scan || scan.unsure) onChangeText?.(text);
    },
    onSubmitEditing(event) {
      settle();
      if (!justScanned) onSubmitEditing?.(event);
      justScanned = false;
    },
  }));
}
