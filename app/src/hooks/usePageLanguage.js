/** A phone has no page. */
export const usePageLanguage = () => {};
