import { DOUBLE_TAP_MS } from '../../config/timing';

/** How far a finger drifts between the two halves of a double tap, in points. */
const DRIFT = 30;

let lastTap;

// A key or a screen reader presses at no position, and so is never half of a double tap.
function tapOf(event) {
  const { pageX: x, pageY: y, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // The event's own time, since drawing what the first tap opened can delay its handling.
  return x === undefined || detail === 0 ? undefined : { x, y, at: timestamp ?? timeStamp };
}

/** Whether this event comes at once after the last press, and at the same spot. */
export function isSecondTap(event) {
  const tap = tapOf(event);
  if (!tap || !lastTap) return false;
  const drift = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y);
  return tap.at - lastTap.at < DOUBLE_TAP_MS && drift < DRIFT;
}

/** A press handler that ignores the second half of a double tap, wherever its first half landed. */
export const singleTap = (onPress) => (event) => {
  const second = isSecondTap(event);
  lastTap = tapOf(event);
  if (!second) onPress?.();
};

/** In a browser, the second tap would otherwise move the focus into a field, or out of one. */
export const keepFocusOnSecondTap = (event) => isSecondTap(event) && event.preventDefault();
