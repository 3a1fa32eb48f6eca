import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** While its screen is not in front, its children are rendered only in spare time. */
export function DeferredOffscreen({ children }) {
  const lagging = useDeferredValue(children, null);
  return useIsFocused() ? children : lagging;
}
