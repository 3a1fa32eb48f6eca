import { useEffect } from 'react';

/** Tells the browser, and through it a screen reader, which language the page is in. */
export function usePageLanguage(tag) {
  useEffect(() => void (document.documentElement.lang = tag), [tag]);
}
