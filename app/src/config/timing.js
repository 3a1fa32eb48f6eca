/** A request that takes longer than this counts as unreachable. */
export const REQUEST_LIMIT_MS = 15_000;
/** Short enough that a change is on screen within 15 s, the request's own time included. */
export const REFRESH_MS = 12_000;
/** The shortest that Android allows. The system may wait far longer. */
export const BACKGROUND_CHECK_MINUTES = 15;
export const PROBE_MS = 3_000;
export const SEARCH_PAUSE_MS = 250;
export const SHEET_MS = 200;
export const TOAST_MS = 4_000;
/** How long the second tap of a double tap can trail the first. */
export const DOUBLE_TAP_MS = 450;
