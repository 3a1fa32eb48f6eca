import { useEffect, useState } from 'react';

/** `value`, once it has stayed the same for `pause` milliseconds. */
export function useDebouncedValue(value, pause) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pause);
    return () => clearTimeout(timer);
  }, [value, pause]);
  return settled;
}
