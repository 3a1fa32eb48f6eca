import { useDeferredValue } from 'react';

/** For what lies below the fold, which is rendered once the rest has been shown. */
export const Later = ({ children }) => useDeferredValue(true, false) && children;
