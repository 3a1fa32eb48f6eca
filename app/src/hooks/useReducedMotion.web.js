const preference = window.matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => preference.matches;
