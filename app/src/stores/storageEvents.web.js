/** Calls `listener` when another tab may have changed what is saved under `key`. Returns a stop function. */
export function onSavedElsewhere(key, listener) {
  const onStorage = (event) => [key, null].includes(event.key) && listener();
  // A page that was frozen for the Back button has heard nothing meanwhile.
  const onShow = (event) => event.persisted && listener();
  window.addEventListener('storage', onStorage);
  window.addEventListener('pageshow', onShow);
  return () => {
    window.removeEventListener('storage', onStorage);
    window.removeEventListener('pageshow', onShow);
  };
}
