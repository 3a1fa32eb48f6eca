/** Phones have no browser history; the navigator already answers Android's back button. */
export const followHistory = () => undefined;
