import { useEffect, useState } from 'react';

/** `value`, once it has stayed the same for `pause` milliseconds; `initial` until then. */
export function useDebouncedValue(value, pause, initial = value) {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pause);
    return () => clearTimeout(timer);
  }, [value, pause]);
  return settled;
}
