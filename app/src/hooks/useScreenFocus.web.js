import { useEffect, useRef } from 'react';

const isLost = (focus) => focus === document.body || focus.closest('[inert]');

function titleOf(screen) {
  const title = screen.querySelector('[role="heading"]');
  if (title) title.tabIndex = -1;
  return title;
}

/**
 * Returns a `ref` for a screen. When it comes `inFront` and nothing else has the keyboard's focus,
 * that goes back to the control that the screen was left by, or else to its title.
 */
export function useScreenFocus(inFront) {
  const ref = useRef(null);
  const leftBy = useRef(null);

  useEffect(() => {
    if (!inFront) return undefined;
    const screen = ref.current;
    // Returning to a text field would open a phone's keyboard.
    const note = ({ target }) =>
      (leftBy.current = target.matches('input, textarea') ? null : target);
    screen.addEventListener('focusin', note);
    const frame = requestAnimationFrame(() => {
      if (!isLost(document.activeElement)) return;
      const target = leftBy.current?.isConnected ? leftBy.current : titleOf(screen);
      target?.focus({ preventScroll: true });
    });
    return () => {
      screen.removeEventListener('focusin', note);
      cancelAnimationFrame(frame);
    };
  }, [inFront]);

  return ref;
}
